import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { parseConfig } from '../../../relay/src/config';
import { createProductionOptions } from '../../../relay/src/productionOptions';
import { buildAlertRequest } from '../../support/alertBuilders';
import { startRelayEnvironment, type RelayEnvironment } from '../../support/relayEnvironment';
import { waitUntil } from '../../support/waitUntil';

describe('the production entry', () => {
  let environment: RelayEnvironment;

  beforeAll(async () => {
    environment = await startRelayEnvironment();
  });
  afterAll(() => environment.close());

  it('exits with one line that names a bad variable', async () => {
    const relay = environment.spawnRelay({ PORT: 'http' });

    expect(await relay.exitCode).toBe(1);
    expect(relay.getOutput()).toBe('PORT must be an integer between 0 and 65535\n');
  });

  describe.each(['missing.file', '.env.example'])('with the path %s', (filePath) => {
    it.each([
      ['STREET_DATASET_PATH', {}],
      ['FCM_SERVICE_ACCOUNT_PATH', {}],
      [
        'APNS_KEY_PATH',
        {
          APNS_URL: 'https://127.0.0.1:1',
          APNS_KEY_ID: 'key',
          APNS_TEAM_ID: 'team',
          APNS_TOPIC: 'topic',
        },
      ],
    ])('names %s', (name, otherVariables) => {
      const config = parseConfig({ ...environment.variables, ...otherVariables, [name]: filePath });

      expect(() => createProductionOptions(config)).toThrow(
        `${name} must be the path of a valid file`,
      );
    });
  });

  it('answers a request in flight at SIGTERM, then exits with code 0', async () => {
    const relay = environment.spawnRelay();
    const request = createRequest(`${await relay.waitForUrl()}/alerts`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = relay.sendSignal('SIGTERM');
    await waitUntil(() => relay.getOutput().includes('Draining'));
    const leaveAt = new Date(Date.now() + 600_000).toISOString();
    request.end(JSON.stringify(buildAlertRequest({ leaveAt, pushToken: 'fcm:device-token' })));
    const [response] = await once(request, 'response');

    expect(response.statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});
