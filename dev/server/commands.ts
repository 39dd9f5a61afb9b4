import { lineStateSchema } from '@bora/core';
import { z } from 'zod';
import { recordingSchema } from '../simulator';

const MAX_DELAY_SECONDS = 3600;

function defineCommand<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.strictObject({ type: z.literal(type), ...shape });
}

/** The body of `POST /control`. */
export const commandSchema = z.discriminatedUnion('type', [
  defineCommand('delayTrain', {
    trainId: z.string(),
    seconds: z.int().min(1).max(MAX_DELAY_SECONDS),
  }),
  defineCommand('setTrainHeld', { trainId: z.string(), isHeld: z.boolean() }),
  defineCommand('withdrawTrain', { trainId: z.string() }),
  defineCommand('setLineState', {
    lineId: z.string(),
    state: lineStateSchema,
    notice: z.string().optional(),
  }),
  defineCommand('setStationEmpty', { stationId: z.string(), isEmpty: z.boolean() }),
  defineCommand('setNight', { isEnabled: z.boolean() }),
  defineCommand('setFeedDown', { isEnabled: z.boolean() }),
  defineCommand('setPushRejection', { isEnabled: z.boolean() }),
  defineCommand('startReplay', { recording: recordingSchema }),
  defineCommand('stopReplay', {}),
  defineCommand('reset', {}),
]);
export type SimulatorCommand = z.infer<typeof commandSchema>;
