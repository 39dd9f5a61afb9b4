import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import Fastify from 'fastify';
import { z } from 'zod';
import { verifyJwt } from './verifyJwt';

const PROJECT_ID = 'bora-test';
const CLIENT_EMAIL = 'relay@bora-test.invalid';
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

const assertionSchema = z.object({
  alg: z.literal('RS256'),
  iss: z.literal(CLIENT_EMAIL),
  aud: z.literal('https://oauth2.googleapis.com/token'),
  scope: z.literal('https://www.googleapis.com/auth/firebase.messaging'),
  exp: z.int().refine((expirySeconds) => expirySeconds * 1000 > Date.now()),
});

/** Like FCM, refuses unknown fields and `data` values that are not strings. */
const messageSchema = z.strictObject({
  token: z.string().min(1),
  data: z.record(z.string(), z.string()),
  android: z.strictObject({
    priority: z.enum(['NORMAL', 'HIGH']),
    ttl: z.string().regex(/^\d+(\.\d{1,9})?s$/),
    notification: z.strictObject({
      channel_id: z.string(),
      tag: z.string(),
      title_loc_key: z.string(),
      body_loc_key: z.string(),
      body_loc_args: z.array(z.string()),
      default_sound: z.boolean(),
    }),
  }),
});

interface FcmReply {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

export function buildFcmError(status: number, statusName: string, errorCode?: string): FcmReply {
  const fcmError = { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode };
  const details = errorCode ? [fcmError] : undefined;
  return {
    status,
    body: { error: { code: status, message: statusName, status: statusName, details } },
  };
}

function isValidGrant(form: URLSearchParams): boolean {
  return (
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    assertionSchema.safeParse(verifyJwt(form.get('assertion') ?? '', publicKey)).success
  );
}

function writeServiceAccount(directory: string, tokenUri: string): string {
  const filePath = path.join(directory, 'service-account.json');
  const account = {
    type: 'service_account',
    project_id: PROJECT_ID,
    client_email: CLIENT_EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: tokenUri,
  };
  writeFileSync(filePath, JSON.stringify(account));
  return filePath;
}

/** A loopback server that enforces Google's documented OAuth grant and FCM HTTP v1 request. */
export async function startFcmServer() {
  const messages: z.infer<typeof messageSchema>[] = [];
  const validAccessTokens = new Set<string>();
  /** Replies for the next valid messages, in order. Once empty, the server replies 200. */
  const scriptedReplies: FcmReply[] = [];
  const hooks: { beforeReply?(tag: string): Promise<unknown> } = {};

  async function handleMessage(authorization: string, body: unknown): Promise<FcmReply> {
    const accessToken = authorization.match(/^Bearer (.+)$/)?.[1] ?? '';
    if (!validAccessTokens.has(accessToken)) return buildFcmError(401, 'UNAUTHENTICATED');
    const { data } = z.strictObject({ message: messageSchema }).safeParse(body);
    if (!data) return buildFcmError(400, 'INVALID_ARGUMENT');
    messages.push(data.message);
    await hooks.beforeReply?.(data.message.android.notification.tag);
    const name = `projects/${PROJECT_ID}/messages/${messages.length}`;
    return scriptedReplies.shift() ?? { status: 200, body: { name } };
  }

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, new URLSearchParams(String(body))),
  );
  app.post<{ Body: URLSearchParams }>('/token', ({ body }, reply) => {
    if (!isValidGrant(body)) return reply.code(400).send({ error: 'invalid_grant' });
    const accessToken = randomUUID();
    validAccessTokens.add(accessToken);
    return {
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
    };
  });
  app.post(`/v1/projects/${PROJECT_ID}/messages::send`, async (request, reply) => {
    const {
      status,
      body,
      headers = {},
    } = await handleMessage(request.headers.authorization ?? '', request.body);
    return reply.code(status).headers(headers).send(body);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const directory = mkdtempSync(path.join(os.tmpdir(), 'bora-fcm-'));

  return {
    config: { url, serviceAccountPath: writeServiceAccount(directory, `${url}/token`) },
    messages,
    validAccessTokens,
    scriptedReplies,
    hooks,
    async close() {
      await app.close();
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
