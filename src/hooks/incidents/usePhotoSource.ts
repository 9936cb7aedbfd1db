import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { toAuthorizationHeader } from '../../services/api/client';
import { useSession } from '../session/useSession';

/** The authorised request for an incident's photo. A replaced photo has a new `photoKey`. */
export function usePhotoSource(incidentId: string, photoKey: string): ImageSource {
  const { apiUrl } = useServices().device;
  const { token } = useSession();
  return useMemo(
    () => ({
      uri: `${apiUrl}/incidents/${incidentId}/photo`,
      headers: token ? toAuthorizationHeader(token) : undefined,
      cacheKey: photoKey,
    }),
    [apiUrl, incidentId, photoKey, token],
  );
}
