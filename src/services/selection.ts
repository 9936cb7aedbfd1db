import { createPersistedStore, type KeyValueStorage, type PersistedStore } from './storage';

type SelectionState = {
  eventId: string | null;
  stageId: string | null;
  /** The name of an event that the user was removed from, until the notice is dismissed. */
  revokedEventName: string | null;
};

/** The open event and the opened stage. They are stored, so the app reopens on them. */
export type Selection = PersistedStore<SelectionState> & {
  openEvent: (eventId: string) => void;
  closeEvent: () => void;
  setOpenedStage: (stageId: string | null) => void;
  setRevokedEventName: (eventName: string | null) => void;
};

const EMPTY_SELECTION: SelectionState = { eventId: null, stageId: null, revokedEventName: null };

export function createSelection(storage: KeyValueStorage): Selection {
  const { store, restore } = createPersistedStore(storage, 'selection', EMPTY_SELECTION);
  return {
    store,
    restore,
    openEvent: (eventId) => store.setState({ ...EMPTY_SELECTION, eventId }),
    closeEvent: () => store.setState(EMPTY_SELECTION),
    setOpenedStage(stageId) {
      if (stageId !== store.getState().stageId) store.setState({ stageId });
    },
    setRevokedEventName: (revokedEventName) => store.setState({ revokedEventName }),
  };
}
