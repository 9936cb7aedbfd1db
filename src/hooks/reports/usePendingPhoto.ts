import { useServices } from '../../context/ServicesContext';
import { useReportQueue } from './useReportQueue';

type PendingPhoto = { uri: string; isFailed: boolean };

/** The user's photo of an incident, for as long as the server does not have it. */
export function usePendingPhoto(incidentId: string | undefined): PendingPhoto | null {
  const { photoStorage } = useServices().device;
  const photo = useReportQueue()
    .entries.filter((entry) => entry.kind === 'photo')
    .find(({ incident }) => incident.id === incidentId);
  if (!photo) return null;
  return { uri: photoStorage.getPhotoUri(photo.photoFileName), isFailed: photo.failure !== null };
}
