import { writeFileSync } from 'node:fs';
import { loadNetwork } from '@bora/core';
import { createFcmGateway, type PushSender } from '../../../relay/src/push';
import { buildFcmError, startFcmServer } from '../../fakes/fcmServer';
import { buildPushPayload } from '../../support/alertBuilders';

const DEVICE_TOKEN = 'instance-id:APA91b_registration-token';

let server: Awaited<ReturnType<typeof startFcmServer>>;
let gateway: PushSender;

const createGateway = () => createFcmGateway({ network: loadNetwork(), ...server.config });
const deliverPush = (payload = buildPushPayload()) =>
  gateway.deliver(`fcm:${DEVICE_TOKEN}`, payload);

/** Freezes `Date.now` on a whole second and returns it. */
function freezeClock(): number {
  const nowMs = Math.floor(Date.now() / 1000) * 1000;
  jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  return nowMs;
}

beforeEach(async () => {
  server = await startFcmServer();
  gateway = createGateway();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

describe('the FCM gateway', () => {
  it("delivers with an access token from the service account's token_uri", async () => {
    expect(await deliverPush()).toEqual({ status: 'delivered' });
  });

  it('sends an urgent, localizable notification tagged with the alert id', async () => {
    const payload = buildPushPayload({ kind: 'line_closed' });
    await deliverPush(payload);
    expect(server.messages[0]).toMatchObject({
      token: DEVICE_TOKEN,
      data: { body: JSON.stringify(payload) },
      android: {
        priority: 'HIGH',
        notification: {
          channel_id: 'leave-alerts',
          tag: payload.alertId,
          title_loc_key: 'line_closed_title',
          body_loc_key: 'line_closed_body',
          body_loc_args: ['08:17', 'Cais do Sodré', 'Alameda'],
        },
      },
    });
  });

  it('sets ttl to the time until expiresAt', async () => {
    const expiresAt = new Date(freezeClock() + 60_000).toISOString();
    await deliverPush(buildPushPayload({ expiresAt }));
    expect(server.messages[0].android.ttl).toBe('60s');
  });

  it('requests one access token for concurrent and later pushes', async () => {
    await Promise.all([deliverPush(), deliverPush()]);
    await deliverPush();
    expect(server.validAccessTokens.size).toBe(1);
  });

  it('retries with a new access token after a 401', async () => {
    await deliverPush();
    server.validAccessTokens.clear();
    const statuses = [(await deliverPush()).status, (await deliverPush()).status];
    expect(statuses).toEqual(['retryable', 'delivered']);
  });

  it.each([
    [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
    [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'rejected'],
    [404, 'NOT_FOUND', 'UNREGISTERED', 'rejected'],
    [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'retryable'],
    [503, 'UNAVAILABLE', 'UNAVAILABLE', 'retryable'],
  ])('treats %i %s (%s) as %s', async (httpStatus, statusName, reason, expectedStatus) => {
    server.scriptedReplies.push(buildFcmError(httpStatus, statusName, reason));
    expect(await deliverPush()).toEqual({ status: expectedStatus, reason });
  });

  it('treats a 502 with an HTML body as retryable', async () => {
    server.scriptedReplies.push({ status: 502, body: '<html>Bad Gateway</html>' });
    expect(await deliverPush()).toEqual({ status: 'retryable', reason: 'HTTP 502' });
  });

  it.each([
    ['seconds', () => '20'],
    ['a date', () => new Date(freezeClock() + 20_000).toUTCString()],
  ])('reads Retry-After given as %s', async (_label, buildHeader) => {
    const headers = { 'retry-after': buildHeader() };
    server.scriptedReplies.push({ ...buildFcmError(429, 'RESOURCE_EXHAUSTED'), headers });
    expect(await deliverPush()).toMatchObject({ retryAfterMs: 20_000 });
  });

  it('treats a server that is down as retryable', async () => {
    await server.close();
    expect((await deliverPush()).status).toBe('retryable');
  });

  it('refuses at start a file that is not a service account', () => {
    writeFileSync(server.config.serviceAccountPath, '{"project_id":"bora-test"}');
    expect(createGateway).toThrow('private_key');
  });
});
