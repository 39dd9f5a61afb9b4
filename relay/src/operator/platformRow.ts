import type { Direction, Network } from '@bora/core';
import { z } from 'zod';
import type { OperatorCodes } from './operatorCodes';

const MAX_ETA_SECONDS = 12 * 60 * 60;

/** The operator sent numbers as strings until June 2026. */
function convertDigits(value: unknown): unknown {
  return typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value;
}

const integerSchema = z.preprocess(convertDigits, z.int());
/** Null when the row has no train in that position. */
const etaSchema = z.preprocess(
  (value) => (value === '--' || value === '' ? null : convertDigits(value)),
  z.number().min(0).max(MAX_ETA_SECONDS).nullable(),
);
const trainIdSchema = z.string().max(16).nullish();

export const platformRowSchema = z.object({
  stop_id: z.string().max(16),
  hora: z.union([z.string().length(14), z.int()]),
  destino: integerSchema,
  comboio: trainIdSchema,
  tempoChegada1: etaSchema,
  comboio2: trainIdSchema,
  tempoChegada2: etaSchema.optional(),
  comboio3: trainIdSchema,
  tempoChegada3: etaSchema.optional(),
  sairServico: integerSchema.catch(0),
});
export type PlatformRow = z.infer<typeof platformRowSchema>;

export interface ListedTrain {
  trainId: string;
  etaSeconds: number;
  isLeavingService: boolean;
}

export interface Platform {
  direction: Direction;
  /** Index into `direction.stationIds`. The last index is an arrival platform. */
  stationIndex: number;
}

export function listRowTrains(row: PlatformRow): ListedTrain[] {
  return [
    {
      trainId: row.comboio,
      etaSeconds: row.tempoChegada1,
      isLeavingService: row.sairServico === 1,
    },
    { trainId: row.comboio2, etaSeconds: row.tempoChegada2, isLeavingService: false },
    { trainId: row.comboio3, etaSeconds: row.tempoChegada3, isLeavingService: false },
  ].filter((slot): slot is ListedTrain => !!slot.trainId && typeof slot.etaSeconds === 'number');
}

/**
 * Rows name neither line nor direction. The line is the last letter of each train id, and the
 * direction is the one in which `destino` lies ahead of the station, or ends at it.
 */
export function findRowPlatform(
  row: PlatformRow,
  trains: ListedTrain[],
  network: Network,
  codes: OperatorCodes,
): Platform | undefined {
  const destinationId = codes.stationIdByDestinationCode.get(row.destino);
  const lineId = trains[0]?.trainId.at(-1);
  if (!destinationId || trains.some(({ trainId }) => trainId.at(-1) !== lineId)) return undefined;

  for (const direction of network.directions) {
    if (direction.lineId !== lineId) continue;
    const stationIndex = direction.stationIds.indexOf(row.stop_id);
    const isTowardsDestination =
      direction.terminusStationId === destinationId ||
      direction.stationIds.indexOf(destinationId) > stationIndex;
    if (stationIndex !== -1 && isTowardsDestination) return { direction, stationIndex };
  }
  return undefined;
}
