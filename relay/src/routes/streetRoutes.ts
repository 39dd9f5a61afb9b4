import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { relayErrorSchema } from '@bora/core';
import type { FastifyPluginCallback } from 'fastify';
import { z } from 'zod';
import { sendEncodedBody, type EncodedBody } from './encodedBody';
import { RelayError } from './relayError';

const schema = {
  summary: 'The street dataset. Revalidate it with If-None-Match.',
  response: {
    200: z.looseObject({}).describe('The Uncompressed-Length header is its size in bytes.'),
    304: z.null().describe('The ETag still matches.'),
    '4xx': relayErrorSchema,
  },
};

export interface StreetDatasetFile extends EncodedBody {
  digest: string;
}

export interface StreetRoutesOptions {
  streetDataset: StreetDatasetFile | undefined;
}

/** Throws when `filePath` is not a complete gzip file. */
export function readStreetDatasetFile(filePath: string): StreetDatasetFile {
  const gzip = readFileSync(filePath);
  const identity = gunzipSync(gzip);
  return { gzip, identity, digest: createHash('sha256').update(identity).digest('base64url') };
}

export const streetRoutes: FastifyPluginCallback<StreetRoutesOptions> = (
  app,
  { streetDataset },
  done,
) => {
  app.get('/streets', { schema }, (request, reply) => {
    if (!streetDataset) throw new RelayError(404, 'NOT_FOUND', 'This relay has no street dataset');

    const entityTag = `"${streetDataset.digest}"`;
    // Weak, because both content encodings share it.
    reply.header('etag', `W/${entityTag}`);
    if (request.headers['if-none-match']?.includes(entityTag)) {
      reply.code(304).send();
      return;
    }
    // Phones decompress transparently and then hide Content-Length from a progress callback.
    reply.header('uncompressed-length', streetDataset.identity.length);
    sendEncodedBody(request, reply, streetDataset);
  });
  done();
};
