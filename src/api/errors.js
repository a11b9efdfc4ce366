const OFFLINE_MESSAGE = 'We can’t connect right now. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Sorry, something went wrong on our side. Please try again.';

/** A failed request. `kind` is `offline` (no response), `refused` (4xx) or `server`. */
export class ApiError extends Error {
  constructor({ kind, message, status = null, code = null, fieldErrors = {} }) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }
}

export const createApiError = (response) => {
  if (!response?.status) return new ApiError({ kind: 'offline', message: OFFLINE_MESSAGE });
  const { status, data } = response;
  // A response without the API's error format came from a proxy, so the server has not refused it.
  if (!data?.fieldErrors || !data.message) {
    return new ApiError({ kind: 'server', status, message: UNEXPECTED_MESSAGE });
  }
  return new ApiError({ ...data, kind: status < 500 ? 'refused' : 'server', status });
};

/** Returns text that is fit to show to the caregiver, for any thrown value. */
export const getErrorMessage = (error) =>
  error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
