import { loadNetwork } from '@bora/core';
import { createApnsGateway, type ApnsConfig } from '../../../relay/src/push';
import { startApnsServer } from '../../fakes/apnsServer';
import { buildPushPayload } from '../../support/alertBuilders';
import { waitUntil } from '../../support/waitUntil';

const DEVICE_TOKEN = 'a1'.repeat(32);
const payload = buildPushPayload();

let server: Awaited<ReturnType<typeof startApnsServer>>;
let gateway: ReturnType<typeof createApnsGateway>;

function createGateway(overrides: Partial<ApnsConfig> = {}) {
  return createApnsGateway({ network: loadNetwork(), ...server.config, ...overrides });
}

const deliverPush = () => gateway.deliver(`apns:${DEVICE_TOKEN}`, payload);

beforeEach(async () => {
  server = await startApnsServer();
  gateway = createGateway();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await gateway.close();
  await server.close();
});

describe('the APNs gateway', () => {
  it('delivers over HTTP/2 with a signed provider token', async () => {
    expect(await deliverPush()).toEqual({ status: 'delivered' });
  });

  it('marks the push urgent, expiring and collapsible by alert id', async () => {
    await deliverPush();
    expect(server.requests[0].headers).toMatchObject({
      ':path': `/3/device/${DEVICE_TOKEN}`,
      'apns-priority': '10',
      'apns-expiration': String(Date.parse(payload.expiresAt) / 1000),
      'apns-collapse-id': payload.alertId,
    });
  });

  it('sends a visible, localizable notification with the payload as its data', async () => {
    await deliverPush();
    expect(JSON.parse(server.requests[0].body)).toEqual({
      aps: {
        alert: {
          'title-loc-key': 'leave_now_title',
          'loc-key': 'leave_now_body',
          'loc-args': ['08:17', 'Cais do Sodré', 'Alameda'],
        },
        sound: 'default',
        'interruption-level': 'time-sensitive',
      },
      body: payload,
    });
  });

  it.each([
    [400, 'BadDeviceToken', 'rejected'],
    [400, 'DeviceTokenNotForTopic', 'rejected'],
    [403, 'Forbidden', 'rejected'],
    [410, 'Unregistered', 'rejected'],
    [413, 'PayloadTooLarge', 'rejected'],
    [429, 'TooManyRequests', 'retryable'],
    [500, 'InternalServerError', 'retryable'],
    [503, 'ServiceUnavailable', 'retryable'],
    [403, 'ExpiredProviderToken', 'retryable'],
  ])('treats %i %s as %s', async (httpStatus, reason, expectedStatus) => {
    server.scriptedReplies.push([httpStatus, reason]);
    expect((await deliverPush()).status).toBe(expectedStatus);
  });

  it('is rejected when teamId does not match the key', async () => {
    gateway = createGateway({ teamId: 'OTHERTEAM1' });
    expect(await deliverPush()).toEqual({ status: 'rejected', reason: 'InvalidProviderToken' });
  });

  it('reuses its provider token', async () => {
    await deliverPush();
    await deliverPush();
    expect(server.requests[1].headers.authorization).toBe(server.requests[0].headers.authorization);
  });

  it('renews its provider token within the hour', async () => {
    await deliverPush();
    jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 61 * 60_000);
    expect(await deliverPush()).toEqual({ status: 'delivered' });
  });

  it('renews its provider token after ExpiredProviderToken', async () => {
    server.scriptedReplies.push([403, 'ExpiredProviderToken']);
    await deliverPush();
    await deliverPush();
    const [first, second] = server.requests;
    expect(second.headers.authorization).not.toBe(first.headers.authorization);
  });

  it.each(['goaway', 'hang'] as const)('retries on a new connection after %s', async (reply) => {
    server.scriptedReplies.push(reply);
    const statuses = [(await deliverPush()).status, (await deliverPush()).status];
    expect(statuses).toEqual(['retryable', 'delivered']);
    expect(server.sessions).toHaveLength(2);
  });

  it('completes a push in flight when another one makes it reconnect', async () => {
    let sendReply: (() => void) | undefined;
    server.hooks.beforeReply = () => new Promise<void>((resolve) => (sendReply = resolve));
    const pendingResult = deliverPush();
    const sendPendingReply = await waitUntil(() => sendReply);
    server.hooks.beforeReply = undefined;

    server.scriptedReplies.push('reset');
    await deliverPush();
    await deliverPush();
    sendPendingReply();

    expect(await pendingResult).toEqual({ status: 'delivered' });
  });

  it('treats a server that is down as retryable', async () => {
    await server.close();
    expect((await deliverPush()).status).toBe('retryable');
  });

  it('sends nothing to a server with an untrusted certificate', async () => {
    gateway = createGateway({ trustedCertificates: undefined });
    expect(await deliverPush()).toMatchObject({ reason: expect.stringContaining('certificate') });
    expect(server.requests).toEqual([]);
  });

  it('refuses at start a keyPath that holds no key', () => {
    expect(() => createGateway({ keyPath: server.variables.NODE_EXTRA_CA_CERTS })).toThrow(
      'Failed to generate token',
    );
  });
});
