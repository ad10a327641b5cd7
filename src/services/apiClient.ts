import { onlineManager } from '@tanstack/react-query';
import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { API_TIMEOUT_MS } from '../config/app';
import { i18next } from '../i18n';
import { ApiError } from '../models/apiError';
import type { Schemas } from '../models/schemas';
import type { ServerClock } from './serverClock';

/** An Axios instance whose calls reject with `ApiError`. */
export type ApiClient = AxiosInstance;

type Options = {
  serverUrl: string;
  serverClock: ServerClock;
  /** Omitted before sign-in. */
  token?: string;
  /** Called when the server answers 401. */
  onUnauthenticated?: () => void;
};

// Every response of the Shiftline server has this header. A response without
// it comes from a proxy, a captive portal or another server.
const SERVER_TIME_HEADER = 'x-server-time';

/** Android reports a timeout as a network error, with OkHttp's message as the response text. */
function isOkHttpTimeout(request?: XMLHttpRequest): boolean {
  // Reading `responseText` throws when `responseType` is set.
  return !request?.responseType && request?.responseText === 'timeout';
}

function toApiError({ code, request, response }: AxiosError): ApiError {
  if (!response) {
    const isTimeout =
      code === AxiosError.ECONNABORTED || isOkHttpTimeout(request);
    return new ApiError(isTimeout ? 'timeout' : 'unreachable');
  }
  const body = response.data as Partial<Schemas['ErrorResponse']> | null;
  if (response.headers[SERVER_TIME_HEADER] && body?.code) {
    return new ApiError(body.code, body);
  }
  return new ApiError(
    response.status >= 500 ? 'serviceUnavailable' : 'unexpectedResponse',
  );
}

export function createApiClient({
  serverUrl,
  serverClock,
  token,
  onUnauthenticated,
}: Options): ApiClient {
  const client = axios.create({
    baseURL: serverUrl,
    timeout: API_TIMEOUT_MS,
    // React Native defaults to true, and on Android shares its cookies with the web view.
    withCredentials: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  client.interceptors.request.use(config => {
    if (!onlineManager.isOnline()) {
      throw new ApiError('offline');
    }
    config.headers.set('Accept-Language', i18next.language);
    return config;
  });

  function handleResponse(response: AxiosResponse): AxiosResponse {
    const serverTimestamp = response.headers[SERVER_TIME_HEADER];
    if (!serverTimestamp) {
      throw new ApiError('unexpectedResponse');
    }
    serverClock.synchronize(serverTimestamp);
    return response;
  }

  function handleError(error: unknown): never {
    if (!axios.isAxiosError(error)) {
      throw error;
    }
    if (error.response?.status === 401) {
      onUnauthenticated?.();
    }
    throw toApiError(error);
  }

  client.interceptors.response.use(handleResponse, handleError);
  return client;
}

/** Returns the request options that make a repeated create return the first record. */
export function withIdempotencyKey(idempotencyKey: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}
