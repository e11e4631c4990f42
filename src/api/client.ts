import axios, { AxiosError, isAxiosError, type AxiosResponse, type ResponseType } from 'axios';

import { createApiError, type ApiError } from './ApiError';
import { syncServerClock } from './serverClock';
import type { CommonOptions, Method, PathWith, RequestArguments, ResponseBody } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

interface UntypedOptions extends CommonOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type ErrorListener = (error: ApiError, requestToken: string | null) => void;

export const httpClient = axios.create({ paramsSerializer: { indexes: null } });

const errorListeners = new Set<ErrorListener>();
let sessionToken: string | null = null;

export function setApiUrl(apiUrl: string): void {
  httpClient.defaults.baseURL = apiUrl;
}

export function setSessionToken(token: string | null): void {
  sessionToken = token;
}

/** The absolute URL of a server-relative path, such as a `photoUrl`. */
export function resolveApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

export function subscribeToApiErrors(listener: ErrorListener): () => void {
  errorListeners.add(listener);
  return () => {
    errorListeners.delete(listener);
  };
}

function readServerTime(response?: AxiosResponse): void {
  const serverTime: unknown = response?.headers['x-server-time'];
  if (typeof serverTime === 'string') {
    syncServerClock(serverTime);
  }
}

async function sendRequest(
  method: Method,
  pathTemplate: string,
  options: UntypedOptions = {},
  responseType?: ResponseType,
): Promise<AxiosResponse> {
  const { path = {}, query, body, signal, token = sessionToken, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  try {
    const response = await httpClient.request({
      method,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name]))),
      params: query,
      data: body,
      signal,
      responseType,
      timeout: timeoutMs,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    readServerTime(response);
    return response;
  } catch (error) {
    if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
      throw error;
    }
    readServerTime(error.response);
    const apiError = createApiError(error);
    errorListeners.forEach((listener) => listener(apiError, token));
    throw apiError;
  }
}

/** For callers that need the response headers. */
export function requestWithHeaders<M extends Method, P extends PathWith<M>>(
  method: M,
  path: P,
  ...[options]: RequestArguments<M, P>
): Promise<AxiosResponse<ResponseBody<M, P>>> {
  return sendRequest(method, path, options as UntypedOptions);
}

function createMethod<M extends Method>(method: M) {
  return async <P extends PathWith<M>>(path: P, ...options: RequestArguments<M, P>): Promise<ResponseBody<M, P>> =>
    (await requestWithHeaders(method, path, ...options)).data;
}

async function downloadBytes<P extends PathWith<'get'>>(
  path: P,
  ...[options]: RequestArguments<'get', P>
): Promise<Uint8Array> {
  const response = await sendRequest('get', path, options as UntypedOptions, 'arraybuffer');
  return new Uint8Array(response.data);
}

/** Calls typed by the OpenAPI file. Each resolves to the response body, or rejects with an `ApiError`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
  download: downloadBytes,
};
