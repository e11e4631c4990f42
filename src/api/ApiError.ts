import type { AxiosError, AxiosResponse } from 'axios';

import type { Schema } from './types';

/** The server's codes, and two for requests that got no answer from it. */
export type ApiErrorCode = Schema<'ErrorCode'> | 'network' | 'timeout';

type ErrorBody = Schema<'ErrorResponse'>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly fields: Record<string, string>;
  readonly attemptsLeft?: number;
  readonly retryAfterSeconds?: number;

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }, response?: AxiosResponse) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.status = response?.status;
    this.fields = body.fields ?? {};
    this.attemptsLeft = body.attemptsLeft ?? undefined;
    this.retryAfterSeconds = response && readRetryAfterSeconds(response);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function readRetryAfterSeconds(response: AxiosResponse): number | undefined {
  return Number(response.headers['retry-after']) || undefined;
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data;
}

function readErrorData({ data, headers }: AxiosResponse<unknown>): unknown {
  const isBinaryJson = data instanceof ArrayBuffer && String(headers['content-type']).includes('json');
  return isBinaryJson ? JSON.parse(String.fromCharCode(...new Uint8Array(data))) : data;
}

/** A response without the API's error body comes from a proxy, so it counts as a network failure. */
export function createApiError({ code, message, response }: AxiosError): ApiError {
  const data = response && readErrorData(response);
  if (isErrorBody(data)) {
    return new ApiError(data, response);
  }
  const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
  return new ApiError({ code: isTimeout ? 'timeout' : 'network', message }, response);
}
