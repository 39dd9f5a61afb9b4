import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { PUSH_TIMEOUT_MS } from './pushGateways';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

export function readServiceAccount(filePath: string): ServiceAccount {
  const result = serviceAccountSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${filePath} is not a service account file: ${z.prettifyError(result.error)}`);
  }
  // Throws for a damaged key now, rather than at the first push.
  createPrivateKey(result.data.private_key);
  return result.data;
}

/** The client caches its access token and renews it before it expires. */
export function createAuthClient(account: ServiceAccount): JWT {
  return new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: MESSAGING_SCOPE,
    transporterOptions: {
      timeout: PUSH_TIMEOUT_MS,
      // google-auth-library ignores `token_uri`. The token request is the only one it makes here.
      fetchImplementation: (_url, request) => fetch(account.token_uri, request),
    },
  });
}
