import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createServer } from 'node:https';
import os from 'node:os';
import path from 'node:path';
import { sendRequest } from '../../../relay/src/operator/operatorRequest';
import { listenOnLoopback } from '../../support/listenOnLoopback';

const NEW_KEY_OPTIONS = '-newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes';

/** A leaf certificate without its issuer's, as the operator's port serves it. */
function generateIncompleteChain() {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'bora-tls-'));
  for (const command of [
    `req -x509 ${NEW_KEY_OPTIONS} -subj /CN=Intermediate -keyout issuer.key -out issuer.pem`,
    `req ${NEW_KEY_OPTIONS} -subj /CN=localhost -keyout leaf.key -out leaf.csr`,
    'x509 -req -in leaf.csr -CA issuer.pem -CAkey issuer.key -set_serial 1 -out leaf.pem',
  ]) {
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  }
  const [key, cert] = ['leaf.key', 'leaf.pem'].map((name) =>
    readFileSync(path.join(directory, name)),
  );
  rmSync(directory, { recursive: true });
  return { key, cert };
}

it('refuses an incomplete certificate chain and names NODE_EXTRA_CA_CERTS', async () => {
  const server = createServer(generateIncompleteChain());
  const url = `https://${await listenOnLoopback(server)}`;

  const request = sendRequest(url, {}).finally(() => server.close());

  await expect(request).rejects.toThrow('set NODE_EXTRA_CA_CERTS');
});
