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
  /** The API's error code, or `unreachable` for a network error, a timeout or a 5xx. */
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

function isClientErrorStatus(status: number | undefined): boolean {
  return status !== undefined && status >= 400 && status < 500 && status !== 408;
}

export function toApiError({ response }: AxiosError): ApiError {
  const status = response?.status;
  if (!isClientErrorStatus(status)) {
    const message = "Couldn't reach Milktrail. Check your connection and try again.";
    return new ApiError({ code: 'unreachable', message, status });
  }
  const body = errorBodySchema.safeParse(response?.data);
  if (body.success) return new ApiError({ ...body.data, status });
  // A reverse proxy answers in its own format, for example when a body exceeds its size limit.
  return new ApiError({ code: 'refused', message: `The server refused this (${status}).`, status });
}

/** Whether the server rejected the request's content, so that repeating it would fail again. */
export function isRefusal(error: unknown): error is ApiError & { status: number } {
  return (
    error instanceof ApiError &&
    isClientErrorStatus(error.status) &&
    error.status !== 401 &&
    error.status !== 429
  );
}
