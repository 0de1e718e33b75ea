import { toBase64 } from '@exodus/bytes/base64.js';
import axios, { AxiosInstance, AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, ApiFailure } from './ApiError';
import {
  apiErrorSchema,
  ApiSchemas,
  pullResponseSchema,
  pushResponseSchema,
  sessionSchema,
  signInCodeSchema,
} from './responseSchemas';
import type { operations } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export type PullQuery = NonNullable<
  operations['pullChanges']['parameters']['query']
>;

export interface ApiClientOptions {
  serverUrl: string;
  token?: string;
  timeoutMs?: number;
  /** Cancels every request of the client. */
  signal?: AbortSignal;
}

/** For a response without an `ApiError` body, such as a proxy's or a photo's. */
const FAILURES_BY_STATUS: Record<number, ApiFailure> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  408: 'timeout',
  413: 'request_too_large',
  429: 'rate_limited',
  504: 'timeout',
};

function convertError(error: unknown, hasTimeoutElapsed: boolean): unknown {
  if (axios.isCancel(error)) {
    return new ApiError('cancelled', 'the request was cancelled');
  }
  if (!axios.isAxiosError(error)) {
    return error;
  }
  if (error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', error.message);
  }
  // A connection that breaks during the body leaves a response with a success status.
  if (!error.response || error.response.status < 300) {
    // React Native on Android reports OkHttp's call timeout as a network error.
    const failure = hasTimeoutElapsed ? 'timeout' : 'unreachable';
    return new ApiError(failure, error.message);
  }
  const { status, data } = error.response;
  const body = apiErrorSchema.safeParse(data).data;
  return new ApiError(
    body?.code ??
      FAILURES_BY_STATUS[status] ??
      (status >= 500 ? 'unavailable' : 'invalid_response'),
    body?.message ?? error.message,
    body?.retryAfterSeconds,
  );
}

/** The routes of one server. Each method rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly timeoutMs: number;

  constructor({ serverUrl, token, timeoutMs, signal }: ApiClientOptions) {
    this.timeoutMs = timeoutMs ?? REQUEST_TIMEOUT_MS;
    this.http = axios.create({
      baseURL: serverUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: this.timeoutMs,
      transitional: { clarifyTimeoutError: true },
      signal,
    });
  }

  requestCode(data: ApiSchemas['SignInCodeRequest']) {
    return this.requestJson(signInCodeSchema, 'post', '/auth/code', { data });
  }

  verifyCode(data: ApiSchemas['VerifyRequest']) {
    return this.requestJson(sessionSchema, 'post', '/auth/verify', { data });
  }

  async signOut(): Promise<void> {
    await this.sendRequest({ method: 'post', url: '/auth/sign-out' });
  }

  async deleteAccount(): Promise<void> {
    const { status } = await this.sendRequest({
      method: 'delete',
      url: '/account',
    });
    if (status !== 204) {
      throw new ApiError('invalid_response', `/account returned ${status}`);
    }
  }

  async pushChanges(data: ApiSchemas['PushRequest']) {
    const response = await this.requestJson(
      pushResponseSchema,
      'post',
      '/sync/push',
      { data },
    );
    if (response.results.length !== data.records.length) {
      throw new ApiError(
        'invalid_response',
        `/sync/push returned ${response.results.length} results for ${data.records.length} records`,
      );
    }
    return response;
  }

  pullChanges(params: PullQuery) {
    return this.requestJson(pullResponseSchema, 'get', '/sync/pull', {
      params,
    });
  }

  /** Returns the JPEG as base64. */
  async downloadPhoto(hash: string): Promise<string> {
    const { data } = await this.sendRequest<ArrayBuffer>({
      url: `/photos/${hash}`,
      responseType: 'arraybuffer',
    });
    return toBase64(new Uint8Array(data));
  }

  private async sendRequest<Body>(config: AxiosRequestConfig) {
    const startedAt = Date.now();
    try {
      return await this.http.request<Body>(config);
    } catch (error) {
      throw convertError(error, Date.now() - startedAt >= this.timeoutMs);
    }
  }

  private async requestJson<Body>(
    schema: z.ZodType<Body>,
    method: 'get' | 'post',
    url: string,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const { data } = await this.sendRequest({ ...config, method, url });
    const result = schema.safeParse(data);
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      throw new ApiError(
        'invalid_response',
        `${url} returned an invalid body at "${path.join('.')}": ${message}`,
      );
    }
    return result.data;
  }
}
