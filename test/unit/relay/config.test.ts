import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseConfig } from '../../../relay/src/config';

const requiredVariables = {
  DATABASE_URL: 'postgres://bora:secret@localhost:5432/bora',
  OPERATOR_API_URL: 'http://127.0.0.1:1/api',
  OPERATOR_TOKEN_URL: 'http://127.0.0.1:1/token',
  OPERATOR_CLIENT_ID: 'client',
  OPERATOR_CLIENT_SECRET: 'secret',
  STREET_DATASET_PATH: 'streets.json.gz',
};
const apnsVariables = {
  APNS_KEY_PATH: 'key.p8',
  APNS_KEY_ID: 'key',
  APNS_TEAM_ID: 'team',
  APNS_TOPIC: 'topic',
};
const validVariables = {
  ...requiredVariables,
  ...apnsVariables,
  FCM_SERVICE_ACCOUNT_PATH: 'account.json',
};

describe('parseConfig', () => {
  it.each(Object.keys({ ...requiredVariables, ...apnsVariables }))('requires %s', (name) => {
    expect(() => parseConfig({ ...validVariables, [name]: '' })).toThrow(`${name} is required`);
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost/bora'],
    ['HOST', 'not a host'],
    ['PORT', 'http'],
    ['PORT', '70000'],
    ['TRUST_PROXY', '10.0.0.0/99'],
    ['OPERATOR_API_URL', 'localhost:8243'],
    ['APNS_URL', 'http://127.0.0.1:1'],
    ['READ_RATE_LIMIT_PER_MINUTE', '0'],
    ['WRITE_RATE_LIMIT_PER_MINUTE', '1.5'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => parseConfig({ ...validVariables, [name]: value })).toThrow(`${name} must be`);
  });

  it('names every bad variable at once and quotes no value', () => {
    expect(() => parseConfig({ ...validVariables, DATABASE_URL: 'secret', PORT: '-1' })).toThrow(
      new Error(
        'DATABASE_URL must be a postgres:// URL\nPORT must be an integer between 0 and 65535',
      ),
    );
  });

  it('requires a push platform', () => {
    expect(() => parseConfig(requiredVariables)).toThrow(
      'APNS_KEY_PATH or FCM_SERVICE_ACCOUNT_PATH',
    );
  });

  it('accepts APNs as the only push platform', () => {
    expect(parseConfig({ ...requiredVariables, ...apnsVariables }).apns).toEqual(apnsVariables);
  });

  it.each([
    [undefined, false],
    ['false', false],
    ['true', true],
    ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
  ])('reads TRUST_PROXY %p as %p', (value, expectedValue) => {
    expect(parseConfig({ ...validVariables, TRUST_PROXY: value }).TRUST_PROXY).toEqual(
      expectedValue,
    );
  });

  it('has every variable listed in .env.example', () => {
    const { apns, ...config } = parseConfig(validVariables);
    const exampleNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));

    expect(exampleNames).toEqual(expect.arrayContaining(Object.keys({ ...config, ...apns })));
  });
});
