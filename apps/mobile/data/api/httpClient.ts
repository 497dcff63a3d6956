import axios, { type AxiosAdapter, type AxiosInstance, isAxiosError } from 'axios';

import { type ApiError, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  /** Aborts the requests in flight and every later one. */
  signal?: AbortSignal;
  getToken(): string | undefined;
  onUnauthorized?(error: ApiError): void;
}

/** An axios instance that sends the bearer token and rejects with `ApiError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.apiUrl,
    adapter: options.adapter,
    signal: options.signal,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal's HTML page with status 200 must not count as a stored record.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  client.interceptors.request.use((config) => {
    const token = options.getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = toApiError(error);
    if (apiError.status === 401) options.onUnauthorized?.(apiError);
    throw apiError;
  });
  return client;
}
