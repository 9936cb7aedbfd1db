import { ApiError } from '../../lib/errors';
import { type ApiClient, toAuthorizationHeader, unwrap } from '../api/client';
import type { Incident } from '../api/types';
import type { PhotoStorage } from '../device';
import type { QueuedPhoto, QueuedReport, QueueEntry, UploadFailure } from './types';

/** Request Timeout and Too Many Requests: the same request can succeed later. */
const RETRYABLE_STATUSES = [408, 429];

type UploadResult =
  | { outcome: 'delivered'; incident: Incident }
  | { outcome: 'failed'; failure: UploadFailure }
  | { outcome: 'retry' };

/** Never rejects. `token` is passed in so that a change of account cannot affect the request. */
export type Uploader = (
  entry: QueueEntry,
  options: { token: string; signal: AbortSignal },
) => Promise<UploadResult>;

type Dependencies = {
  api: ApiClient;
  uploadApi: ApiClient;
  photoStorage: Pick<PhotoStorage, 'openPhoto'>;
};

type RequestOptions = { headers: Record<string, string>; signal: AbortSignal };

/** Only the API's own refusal ends the retries. */
function toUploadResult(error: unknown): UploadResult {
  if (!(error instanceof ApiError) || error.kind !== 'rejected') return { outcome: 'retry' };
  const { code, status } = error;
  if (!code || !status || RETRYABLE_STATUSES.includes(status)) return { outcome: 'retry' };
  return { outcome: 'failed', failure: { code, status } };
}

export function createUploader({ api, uploadApi, photoStorage }: Dependencies): Uploader {
  async function uploadReport(
    { payload }: QueuedReport,
    options: RequestOptions,
  ): Promise<UploadResult> {
    const body = { ...payload, sentAt: new Date().toISOString() };
    const incident = await unwrap(api.POST('/incidents', { ...options, body }));
    // A captive portal can answer 200, so only the report's own id proves delivery.
    if (incident.clientId !== payload.clientId) return { outcome: 'retry' };
    return { outcome: 'delivered', incident };
  }

  async function uploadPhoto(entry: QueuedPhoto, options: RequestOptions): Promise<UploadResult> {
    const photo = await photoStorage.openPhoto(entry.photoFileName);
    if (!photo) return { outcome: 'failed', failure: { code: 'photo_missing', status: null } };
    if (options.signal.aborted) return { outcome: 'retry' };

    const params = { path: { incidentId: entry.incident.id } };
    const incident = await unwrap(
      uploadApi.PUT('/incidents/{incidentId}/photo', { ...options, params, body: { photo } }),
    );
    if (incident.id !== entry.incident.id) return { outcome: 'retry' };
    return { outcome: 'delivered', incident };
  }

  return (entry, { token, signal }) => {
    const options = { headers: toAuthorizationHeader(token), signal };
    const upload =
      entry.kind === 'report' ? uploadReport(entry, options) : uploadPhoto(entry, options);
    return upload.catch(toUploadResult);
  };
}
