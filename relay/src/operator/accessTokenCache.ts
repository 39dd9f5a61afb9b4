import { z } from 'zod';
import { OperatorError } from './operatorError';
import { parseJsonReply, sendRequest } from './operatorRequest';

/** A fraction, because a fixed margin would renew a 17 s token on every call. */
const RENEWAL_LIFETIME_FRACTION = 0.8;
const DEFAULT_LIFETIME_SECONDS = 3600;

const tokenReplySchema = z.object({
  // Printable ASCII only: fetch would quote any other header value in its error message.
  access_token: z.string().regex(/^[!-~]+$/),
  expires_in: z.coerce.number().positive().catch(DEFAULT_LIFETIME_SECONDS),
});

export interface OperatorCredentials {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
}

interface AccessToken {
  value: string;
  renewAtMs: number;
}

async function requestAccessToken(
  { tokenUrl, clientId, clientSecret }: OperatorCredentials,
  signal: AbortSignal,
): Promise<AccessToken> {
  const basicCredentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
  const reply = await sendRequest(tokenUrl, {
    method: 'POST',
    headers: { Authorization: `Basic ${basicCredentials}` },
    body: new URLSearchParams({ grant_type: 'client_credentials' }),
    signal,
  });
  const { data } = tokenReplySchema.safeParse(parseJsonReply(reply, tokenUrl));
  if (!data) throw new OperatorError(`The reply of ${tokenUrl} has no valid access_token`);

  const renewAtMs = Date.now() + data.expires_in * 1000 * RENEWAL_LIFETIME_FRACTION;
  return { value: data.access_token, renewAtMs };
}

/** OAuth client credentials. Concurrent callers share one token request. */
export function createAccessTokenCache(credentials: OperatorCredentials) {
  let cachedToken: AccessToken | undefined;
  let pendingRequest: Promise<AccessToken> | undefined;

  return {
    async getToken(signal: AbortSignal): Promise<string> {
      if (cachedToken && Date.now() < cachedToken.renewAtMs) return cachedToken.value;
      pendingRequest ??= requestAccessToken(credentials, signal).finally(() => {
        pendingRequest = undefined;
      });
      cachedToken = await pendingRequest;
      return cachedToken.value;
    },

    /** Does nothing when another caller has already replaced `rejectedToken`. */
    invalidateToken(rejectedToken: string): void {
      if (cachedToken?.value === rejectedToken) cachedToken = undefined;
    },
  };
}
