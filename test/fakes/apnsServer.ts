import { execFileSync } from 'node:child_process';
import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import {
  constants,
  createSecureServer,
  type Http2Session,
  type IncomingHttpHeaders,
} from 'node:http2';
import os from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { listenOnLoopback } from '../support/listenOnLoopback';
import { verifyJwt } from './verifyJwt';

const CREDENTIALS = { keyId: 'TESTKEY123', teamId: 'TESTTEAM12', topic: 'test.bora.app' };
const MAX_TOKEN_AGE_SECONDS = 3600;
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

type ApnsError = [status: number, reason: string];
type ScriptedReply = ApnsError | 'goaway' | 'hang' | 'reset';

function findAuthError(headers: IncomingHttpHeaders, publicKey: KeyObject): ApnsError | undefined {
  const jwt = headers.authorization?.match(/^bearer (.+)$/)?.[1];
  if (!jwt) return [403, 'MissingProviderToken'];
  const claims = verifyJwt(jwt, publicKey);
  if (
    claims?.alg !== 'ES256' ||
    claims.kid !== CREDENTIALS.keyId ||
    claims.iss !== CREDENTIALS.teamId
  ) {
    return [403, 'InvalidProviderToken'];
  }
  const isCurrent = Date.now() / 1000 - Number(claims.iat) <= MAX_TOKEN_AGE_SECONDS;
  return isCurrent ? undefined : [403, 'ExpiredProviderToken'];
}

function findRequestError(headers: IncomingHttpHeaders, body: string): ApnsError | undefined {
  const collapseId = String(headers['apns-collapse-id'] ?? '');
  if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed'];
  if (!/^\/3\/device\/[0-9a-f]{64,}$/.test(headers[':path']!)) return [400, 'BadDeviceToken'];
  if (headers['apns-topic'] !== CREDENTIALS.topic) return [400, 'DeviceTokenNotForTopic'];
  if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType'];
  if (!/^(1|5|10)$/.test(String(headers['apns-priority']))) return [400, 'BadPriority'];
  if (!/^\d+$/.test(String(headers['apns-expiration']))) return [400, 'BadExpirationDate'];
  if (Buffer.byteLength(collapseId) > MAX_COLLAPSE_ID_BYTES) return [400, 'BadCollapseId'];
  if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return [413, 'PayloadTooLarge'];
  return body === '' ? [400, 'PayloadEmpty'] : undefined;
}

function generateCertificate(directory: string) {
  const command =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 1 -subj /CN=localhost ' +
    '-addext subjectAltName=IP:127.0.0.1 -keyout tls.key -out tls.pem';
  execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  return {
    key: readFileSync(path.join(directory, 'tls.key'), 'utf8'),
    cert: readFileSync(path.join(directory, 'tls.pem'), 'utf8'),
  };
}

/** An HTTP/2 server on loopback that enforces Apple's documented protocol, with generated keys. */
export async function startApnsServer() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'bora-apns-'));
  const keyPath = path.join(directory, 'AuthKey.p8');
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  writeFileSync(keyPath, privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const certificate = generateCertificate(directory);

  const requests: { headers: IncomingHttpHeaders; body: string }[] = [];
  /** Replies for the next valid requests, in order. Once empty, the server replies 200. */
  const scriptedReplies: ScriptedReply[] = [];
  const sessions: Http2Session[] = [];
  const hooks: { beforeReply?(collapseId: string): Promise<unknown> } = {};

  const server = createSecureServer(certificate, async (request, response) => {
    const { headers } = request;
    const body = await text(request).catch(() => null);
    // The client cancelled the stream or was killed.
    if (body === null) return;
    requests.push({ headers, body });
    const reply =
      findAuthError(headers, publicKey) ??
      findRequestError(headers, body) ??
      scriptedReplies.shift();
    await hooks.beforeReply?.(String(headers['apns-collapse-id']));
    if (reply === undefined) response.writeHead(200).end();
    else if (reply === 'goaway') request.stream.session?.goaway(constants.NGHTTP2_INTERNAL_ERROR);
    else if (reply === 'reset') request.stream.close(constants.NGHTTP2_CANCEL);
    else if (reply !== 'hang')
      response.writeHead(reply[0]).end(JSON.stringify({ reason: reply[1] }));
  });
  server.on('session', (session) => sessions.push(session));
  const url = `https://${await listenOnLoopback(server)}`;

  return {
    config: { ...CREDENTIALS, url, keyPath, trustedCertificates: [certificate.cert] },
    /** The environment that points a production relay process at this server. */
    variables: {
      APNS_URL: url,
      APNS_KEY_PATH: keyPath,
      APNS_KEY_ID: CREDENTIALS.keyId,
      APNS_TEAM_ID: CREDENTIALS.teamId,
      APNS_TOPIC: CREDENTIALS.topic,
      NODE_EXTRA_CA_CERTS: path.join(directory, 'tls.pem'),
    },
    requests,
    scriptedReplies,
    sessions,
    hooks,
    async close() {
      for (const session of sessions) session.destroy();
      await new Promise((resolve) => server.close(resolve));
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
