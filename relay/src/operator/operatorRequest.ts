import { z } from 'zod';
import { parseRetryAfterMs } from '../parseRetryAfter';
import { OperatorError, OperatorRateLimitError } from './operatorError';

/** A whole-network reply is about 25 KB. */
export const MAX_REPLY_BYTES = 1024 * 1024;

const INCOMPLETE_CHAIN_CODE = 'UNABLE_TO_VERIFY_LEAF_SIGNATURE';
const INCOMPLETE_CHAIN_HINT =
  'the operator omits the intermediate certificate "Sectigo Public Server Authentication CA OV ' +
  'R36"; set NODE_EXTRA_CA_CERTS to a PEM file that contains it';

const connectionErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

export interface HttpReply {
  statusCode: number;
  headers: Headers;
  text: string;
}

async function readBoundedText(response: Response, url: string): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) {
      throw new OperatorError(`The reply of ${url} exceeds ${MAX_REPLY_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function describeRequestFailure(error: unknown): string {
  const code = connectionErrorSchema.safeParse(error).data?.cause.code;
  if (code === INCOMPLETE_CHAIN_CODE) return `${code}: ${INCOMPLETE_CHAIN_HINT}`;
  return code ?? String(error);
}

/** Follows no redirect, so that credentials reach only the configured host. */
export async function sendRequest(url: string, init: RequestInit): Promise<HttpReply> {
  try {
    const response = await fetch(url, { ...init, redirect: 'manual' });
    const text = await readBoundedText(response, url);
    return { statusCode: response.status, headers: response.headers, text };
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`The request to ${url} failed: ${describeRequestFailure(error)}`);
  }
}

function createStatusError({ statusCode, headers }: HttpReply, url: string): OperatorError {
  const message = `${url} replied with HTTP ${statusCode}`;
  return statusCode === 429
    ? new OperatorRateLimitError(message, parseRetryAfterMs(headers.get('retry-after')))
    : new OperatorError(message);
}

export function parseJsonReply(reply: HttpReply, url: string): unknown {
  if (reply.statusCode !== 200) throw createStatusError(reply, url);
  try {
    return JSON.parse(reply.text);
  } catch {
    throw new OperatorError(`The reply of ${url} is not valid JSON`);
  }
}
