import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import type { ConnectionStatus } from '../services/live/connection';

export function useConnectionStatus(): ConnectionStatus {
  return useStore(useServices().connection.store, (state) => state.status);
}
