import { gzipSync } from 'node:zlib';
import {
  arrivalsSnapshotSchema,
  positionsSnapshotSchema,
  relayErrorSchema,
  rideTimesSnapshotSchema,
  statusSnapshotSchema,
} from '@bora/core';
import type { FastifyPluginCallback } from 'fastify';
import type { FeedSnapshot } from '../feed/feedSnapshot';
import { sendEncodedBody, type EncodedBody } from './encodedBody';

const SNAPSHOT_ROUTES = [
  {
    url: '/arrivals',
    member: 'arrivals',
    summary: 'The next trains of every boardable station and direction, at most 3 each.',
    bodySchema: arrivalsSnapshotSchema,
  },
  {
    url: '/positions',
    member: 'positions',
    summary: 'One position for each running train.',
    bodySchema: positionsSnapshotSchema,
  },
  {
    url: '/status',
    member: 'status',
    summary: "Each line's state and the operator's notices.",
    bodySchema: statusSnapshotSchema,
  },
  {
    url: '/ride-times',
    member: 'rideTimes',
    summary: "The last hour's median ride time of each measured segment.",
    bodySchema: rideTimesSnapshotSchema,
  },
] as const;

export interface SnapshotRoutesOptions {
  getSnapshot: () => FeedSnapshot;
}

export const snapshotRoutes: FastifyPluginCallback<SnapshotRoutesOptions> = (
  app,
  { getSnapshot },
  done,
) => {
  // Keyed by identity: each poll's snapshot is serialized and compressed once, for all riders.
  const bodyBySnapshot = new WeakMap<object, EncodedBody>();

  function getEncodedBody(snapshot: object): EncodedBody {
    let body = bodyBySnapshot.get(snapshot);
    if (!body) {
      const identity = Buffer.from(JSON.stringify(snapshot));
      body = { identity, gzip: gzipSync(identity) };
      bodyBySnapshot.set(snapshot, body);
    }
    return body;
  }

  for (const { url, member, summary, bodySchema } of SNAPSHOT_ROUTES) {
    const schema = { summary, response: { 200: bodySchema, 429: relayErrorSchema } };
    app.get(url, { schema }, (request, reply) => {
      sendEncodedBody(request, reply, getEncodedBody(getSnapshot()[member]));
    });
  }
  done();
};
