import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { startTestRelay, type TestRelay } from '../../support/testRelay';

const datasetJson = JSON.stringify({ streetNames: ['Praça do Comércio'] });

describe('GET /streets', () => {
  let directory: string;
  let relay: TestRelay;

  const requestStreets = (headers = {}) =>
    relay.app.inject({ url: '/streets', headers: { 'accept-encoding': 'gzip', ...headers } });

  beforeAll(async () => {
    directory = mkdtempSync(path.join(os.tmpdir(), 'bora-streets-'));
    const streetDatasetPath = path.join(directory, 'streets.json.gz');
    writeFileSync(streetDatasetPath, gzipSync(datasetJson));
    relay = await startTestRelay({ streetDatasetPath });
  });
  afterAll(async () => {
    await relay.close();
    rmSync(directory, { recursive: true });
  });

  it('sends the file unchanged as gzip-encoded JSON', async () => {
    const { headers, rawPayload } = await requestStreets();

    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'content-type': 'application/json; charset=utf-8',
    });
    expect(rawPayload).toEqual(gzipSync(datasetJson));
  });

  it('states the uncompressed length in bytes', async () => {
    const { headers } = await requestStreets();

    expect(Number(headers['uncompressed-length'])).toBe(Buffer.byteLength(datasetJson));
  });

  it('sends plain JSON to a client that does not accept gzip', async () => {
    expect((await requestStreets({ 'accept-encoding': 'identity' })).body).toBe(datasetJson);
  });

  it('replies 304 to a matching ETag', async () => {
    const { etag } = (await requestStreets()).headers;

    expect(await requestStreets({ 'if-none-match': etag })).toMatchObject({
      statusCode: 304,
      body: '',
    });
  });

  it("replies 200 to another version's ETag", async () => {
    expect((await requestStreets({ 'if-none-match': 'W/"older"' })).statusCode).toBe(200);
  });
});
