import { verify, type KeyObject } from 'node:crypto';

function decodeJson(segment: string): Record<string, unknown> {
  return JSON.parse(Buffer.from(segment, 'base64url').toString());
}

/** The header and claims of an ES256 or RS256 `jwt`, merged; null when the signature is wrong. */
export function verifyJwt(jwt: string, publicKey: KeyObject): Record<string, unknown> | null {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const isAuthentic = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isAuthentic ? { ...decodeJson(header), ...decodeJson(claims) } : null;
}
