import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';

type RevocationNotice = { revokedEventName: string | null; dismissNotice: () => void };

export function useRevocationNotice(): RevocationNotice {
  const { selection } = useServices();
  return {
    revokedEventName: useStore(selection.store, (state) => state.revokedEventName),
    dismissNotice: () => selection.setRevokedEventName(null),
  };
}
