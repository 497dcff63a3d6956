export const WRITE_FAILED_MESSAGE =
  'Couldn’t save on this phone. Free up some space, then try again.';

/** The text for a rejected session or diary action, which fails on the API or on storage. */
export function formatActionError(error: Error): string {
  // An ApiError's message is written for the user. shared/ may not import its class from data/.
  return error.name === 'ApiError' ? error.message : WRITE_FAILED_MESSAGE;
}
