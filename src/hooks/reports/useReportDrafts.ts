import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import type { ReportDraft } from '../../services/reportDrafts/types';

/** The signed-in user's reports that were started and neither sent nor discarded. */
export function useReportDrafts(): ReportDraft[] {
  const { reportDrafts, session } = useServices();
  const userId = useStore(session.store, ({ user }) => user?.id);
  return useStore(
    reportDrafts.store,
    useShallow(({ drafts }) => drafts.filter((draft) => draft.userId === userId)),
  );
}
