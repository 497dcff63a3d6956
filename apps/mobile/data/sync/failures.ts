import type { ApiError } from '../api/ApiError';
import type { SyncFailure } from '../store/state';

const MESSAGES_BY_CODE: Partial<Record<string, string>> = {
  record_deleted: 'This had already been deleted, so your change is only on this phone.',
  baby_deleted: 'The baby this belongs to was deleted on another phone.',
};

function getReason({ fields, message }: ApiError): string {
  return Object.values(fields)[0]?.[0] ?? message;
}

export function describeRefusal(error: ApiError): SyncFailure {
  return { code: error.code, message: MESSAGES_BY_CODE[error.code] ?? getReason(error) };
}

export function describePhotoRefusal(error: ApiError): SyncFailure {
  return {
    code: 'photo_refused',
    message: `The symptom is saved, but a photo couldn’t be uploaded. ${getReason(error)}`,
  };
}
