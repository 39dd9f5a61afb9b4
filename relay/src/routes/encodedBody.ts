import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** A JSON body, ready to send in either content encoding. */
export interface EncodedBody {
  identity: Buffer;
  gzip: Buffer;
}

export function sendEncodedBody(
  request: FastifyRequest,
  reply: FastifyReply,
  body: EncodedBody,
): void {
  const acceptsGzip = negotiate(request.headers['accept-encoding'] ?? '', ['gzip']) !== null;
  if (acceptsGzip) reply.header('content-encoding', 'gzip');
  reply
    .header('content-type', 'application/json; charset=utf-8')
    .header('vary', 'Accept-Encoding')
    .send(acceptsGzip ? body.gzip : body.identity);
}
