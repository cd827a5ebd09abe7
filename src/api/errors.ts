import type { ErrorBody } from './types';

/** The server answered with its standard error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
    this.name = 'ApiError';
  }
}

/** No usable answer arrived, so the outcome of a write is unknown. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

/** Resolves to null where `request` rejects with 404. */
export async function catchNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorStatus(error, 404)) {
      return null;
    }
    throw error;
  }
}
