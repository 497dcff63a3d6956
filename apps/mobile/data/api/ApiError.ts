import type { AxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.array(z.string())).default({}),
  existingId: z.string().optional(),
});

interface ApiErrorDetails {
  code: string;
  message: string;
  fields?: Record<string, string[]>;
  status?: number;
  existingId?: string;
}

/** A failed request. `message` and the messages in `fields` are written for the user. */
export class ApiError extends Error {
  /** The API's error code, or `unreachable` for a 5xx and when the API did not respond. */
  readonly code: string;
  readonly fields: Record<string, string[]>;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  /** With `duplicate_trigger_name`, the id of the trigger that has the name. */
  readonly existingId: string | undefined;

  constructor({ code, message, fields = {}, status, existingId }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.status = status;
    this.existingId = existingId;
  }
}

export function buildUnreachableError(status: number | undefined): ApiError {
  const message = 'Couldn’t reach Milktrail. Check your connection and try again.';
  return new ApiError({ code: 'unreachable', message, status });
}

export function toApiError({ response }: AxiosError): ApiError {
  if (!response) return buildUnreachableError(undefined);
  const { status, data } = response;
  if (status < 400 || status >= 500 || status === 408) return buildUnreachableError(status);
  const body = errorBodySchema.safeParse(data);
  if (body.success) return new ApiError({ ...body.data, status });
  // Another format comes from a proxy or a captive portal. Only its 413 concerns the content.
  if (status !== 413) return buildUnreachableError(status);
  return new ApiError({ code: 'too_large', message: 'That is too large to send.', status });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the API itself rejected the token. */
export function isUnauthorized({ code, status }: ApiError): boolean {
  return status === 401 && code !== 'unreachable';
}

/** Whether the server rejected the request's content, so that repeating it would fail again. */
export function isRefusal(error: unknown): error is ApiError & { status: number } {
  return (
    error instanceof ApiError &&
    error.code !== 'unreachable' &&
    error.status !== 401 &&
    error.status !== 429
  );
}
