import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RelayError } from './relayError';

function describeValidationError({ validation = [], validationContext }: FastifyError): string {
  return validation
    .map(({ instancePath, message }) => `${instancePath.slice(1) || validationContext}: ${message}`)
    .join('; ');
}

function convertToRelayError(
  error: FastifyError | RelayError,
  request: FastifyRequest,
): RelayError {
  if (error instanceof RelayError) return error;
  if (error.validation)
    return new RelayError(400, 'INVALID_REQUEST', describeValidationError(error));

  const { statusCode = 500 } = error;
  if (statusCode < 500) return new RelayError(statusCode, 'INVALID_REQUEST', error.message);

  request.log.error({ req: request, err: error }, 'Request failed');
  return new RelayError(500, 'INTERNAL_ERROR', 'The relay failed to handle the request');
}

/** Sends every error as `{ code, message }`. An unexpected one is logged and not disclosed. */
export function sendError(
  error: FastifyError | RelayError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = convertToRelayError(error, request);
  reply.code(statusCode).send({ code, message });
}
