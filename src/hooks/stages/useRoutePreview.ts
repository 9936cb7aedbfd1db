import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { ApiError } from '../../lib/errors';
import { unwrap } from '../../services/api/client';
import type { RouteOption } from '../../services/api/types';
import type { PickedFile } from '../../services/device';
import { useOpenEvent } from '../events/useOpenEvent';

export const MAX_GPX_MEGABYTES = 20;
const MAX_GPX_BYTES = MAX_GPX_MEGABYTES * 1024 * 1024;

export type GpxPreview = { file: PickedFile; routes: RouteOption[] };

/** Has the server read a file's routes without storing them. An oversized file is not uploaded. */
export function useRoutePreview(
  onPreview: (preview: GpxPreview) => void,
): UseMutationResult<GpxPreview, Error, PickedFile> {
  const { uploadApi } = useServices();
  const eventId = useOpenEvent().id;

  return useMutation({
    async mutationFn(file: PickedFile) {
      if (file.sizeBytes > MAX_GPX_BYTES) {
        const message = `sizeBytes ${file.sizeBytes} exceeds ${MAX_GPX_BYTES}`;
        throw new ApiError('rejected', {
          status: 413,
          body: { code: 'payload_too_large', message },
        });
      }
      const body = { eventId, gpx: file.content };
      const { routes } = await unwrap(uploadApi.POST('/stages/preview', { body }));
      return { file, routes };
    },
    onSuccess: onPreview,
    // The mutation holds the file and its routes, which are of no use once the form has closed.
    gcTime: 0,
  });
}
