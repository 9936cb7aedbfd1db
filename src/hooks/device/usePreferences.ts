import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { PreferenceValues } from '../../services/preferences';

export function usePreferences(): PreferenceValues & {
  setPreferences: (values: Partial<PreferenceValues>) => void;
} {
  const { store } = useServices().preferences;
  return { ...useStore(store), setPreferences: store.setState };
}
