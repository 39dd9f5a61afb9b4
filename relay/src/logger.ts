import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream } from 'pino';

/** Messages and properties of foreign errors can quote row values, tokens and URLs. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
  };
}

/** The URL can hold an alert id or an installId, so only its route pattern is logged. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** A JSON logger whose `err` and `req` fields hold no rider data. Writes to stdout by default. */
export function createLogger(destination?: DestinationStream): FastifyBaseLogger {
  return pino({ serializers: { err: serializeError, req: serializeRequest } }, destination);
}
