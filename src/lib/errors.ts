import type { ErrorBody, ErrorCode } from '../services/api/types';

/**
 * - `network`, `timeout`: no response arrived.
 * - `server`: a 5xx, or a response that did not come from the API (a proxy or captive portal).
 * - `rejected`: a 4xx with the API's error body. Only this kind is a refusal by the API itself.
 */
type ApiErrorKind = 'network' | 'timeout' | 'server' | 'rejected';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ErrorCode;
  readonly fields?: Record<string, string>;

  constructor(kind: ApiErrorKind, response?: { status: number; body?: ErrorBody }) {
    super(response?.body?.message ?? `Request failed: kind=${kind}, status=${response?.status}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = response?.status;
    this.code = response?.body?.code;
    this.fields = response?.body?.fields ?? undefined;
  }
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
