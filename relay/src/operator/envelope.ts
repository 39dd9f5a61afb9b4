import { normalizeText } from '@bora/core';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const MAX_QUOTED_LENGTH = 100;

/** Errors arrive with HTTP 200, a `codigo` other than 200 and a string `resposta`. */
const envelopeSchema = z.object({
  codigo: z.union([z.string(), z.number()]).transform(Number),
  resposta: z.unknown(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export function parseEnvelope(body: unknown): Envelope {
  const { data } = envelopeSchema.safeParse(body);
  if (!data) throw new OperatorError('The reply must be an object with codigo and resposta');
  return data;
}

export function isServiceClosed({ resposta }: Envelope): boolean {
  return typeof resposta === 'string' && normalizeText(resposta).includes('circulacao encerrada');
}

export function createEnvelopeError({ codigo, resposta }: Envelope): OperatorError {
  const excerpt = JSON.stringify(resposta ?? null).slice(0, MAX_QUOTED_LENGTH);
  return new OperatorError(`Unexpected reply with codigo ${codigo} and resposta ${excerpt}`);
}
