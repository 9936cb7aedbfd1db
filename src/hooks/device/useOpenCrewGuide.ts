import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openBrowserAsync } from 'expo-web-browser';

import { useServices } from '../../context/ServicesContext';

export function useOpenCrewGuide(): UseMutationResult<unknown, Error, void> {
  const { apiUrl } = useServices().device;
  return useMutation({ mutationFn: () => openBrowserAsync(`${apiUrl}/help`) });
}
