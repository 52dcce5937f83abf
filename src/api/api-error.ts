const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

interface ApiErrorFields {
  status: number;
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
}

/** A failed request. `message` and the values of `fieldErrors` are written for users. */
export class ApiError extends Error {
  /** The HTTP status, or 0 when no response arrived. */
  readonly status: number;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;

  constructor({ status, code, message, fieldErrors }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
  }

  /** True when no response arrived. The server may still have processed the request. */
  get isNetworkError(): boolean {
    return this.status === 0;
  }
}

export function createNetworkError(): ApiError {
  return new ApiError({
    status: 0,
    code: 'network',
    message: "Can't reach the server. Check your connection and try again.",
  });
}

export function createTimeoutError(): ApiError {
  return new ApiError({
    status: 0,
    code: 'timeout',
    message: 'The server is taking too long to answer. Try again.',
  });
}

/** For a response without the API's error body, such as a reverse proxy's error page. */
export function createStatusError(status: number): ApiError {
  return new ApiError({ status, code: 'unexpectedResponse', message: getStatusMessage(status) });
}

function getStatusMessage(status: number): string {
  if (status === 401) return 'Your session has ended. Sign in again.';
  if (status === 403) return "You don't have permission to do this.";
  if (status === 413) return 'This file is too large to send.';
  if (status === 429) return 'Too many attempts. Wait a moment and try again.';
  if (status >= 500) return 'The server is having trouble. Try again in a moment.';
  return "The server's answer wasn't what Lintel expected. Try again.";
}

/** Returns text that is safe to show for any thrown value. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
