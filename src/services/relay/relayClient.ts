import { relayErrorSchema } from '@bora/core';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { recordServerTime } from './serverClock';

export const REQUEST_TIMEOUT_MS = 8000;

/** A 4xx reply from the relay. Any other failure leaves the request's outcome unknown. */
export class RelayRefusalError extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

export interface RelayClient {
  /** Rejects on a refusal, a timeout, a network error or a body that fails `schema`. */
  sendRequest<Body>(request: AxiosRequestConfig, schema: z.ZodType<Body>): Promise<Body>;
}

export function isConnectionError(error: unknown): boolean {
  return isAxiosError(error) && error.code === AxiosError.ERR_NETWORK;
}

function parseRefusal(error: unknown): RelayRefusalError | null {
  if (!isAxiosError(error) || !error.response || error.response.status >= 500) return null;
  const { data } = relayErrorSchema.safeParse(error.response.data);
  return data ? new RelayRefusalError(data.code, data.message) : null;
}

export function createRelayClient(relayUrl: string): RelayClient {
  const httpClient = axios.create({ baseURL: relayUrl });

  return {
    async sendRequest(request, schema) {
      // The `timeout` option of axios is only an idle timeout on iOS.
      const abortController = new AbortController();
      const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
      const sentAtMs = Date.now();
      try {
        const response = await httpClient.request({ ...request, signal: abortController.signal });
        const serverTimeMs = Number(response.headers['server-time']);
        if (serverTimeMs > 0) recordServerTime(serverTimeMs, sentAtMs, Date.now());
        return schema.parse(response.data);
      } catch (error) {
        throw parseRefusal(error) ?? error;
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
