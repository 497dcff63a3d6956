import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
  isAxiosError,
} from 'axios';

import { type ApiError, buildUnreachableError, isUnauthorized, toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  /** Aborts the requests in flight and every later one. */
  signal?: AbortSignal;
  getToken(): string | undefined;
  onUnauthorized?(error: ApiError): void;
}

/** Every success of the API is a 204 or a JSON object. Anything else comes from an intermediary. */
function requireApiResponse(response: AxiosResponse<unknown>): AxiosResponse<unknown> {
  const { status, data } = response;
  if (status === 204 || (typeof data === 'object' && data !== null)) return response;
  throw buildUnreachableError(status);
}

/** An axios instance that sends the bearer token and rejects with `ApiError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: options.apiUrl,
    adapter: options.adapter,
    signal: options.signal,
    timeout: REQUEST_TIMEOUT_MS,
  });
  client.interceptors.request.use((config) => {
    const token = options.getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });
  client.interceptors.response.use(requireApiResponse, (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const apiError = toApiError(error);
    if (isUnauthorized(apiError)) options.onUnauthorized?.(apiError);
    throw apiError;
  });
  return client;
}
