import type { ReactElement } from 'react';

import { QuickReportForm } from '../features/report/QuickReportForm';
import { useOpenEvent } from '../hooks/events/useOpenEvent';
import { useReportDrafts } from '../hooks/reports/useReportDrafts';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useLastValue } from '../hooks/useLastValue';
import type { StackScreenProps } from '../navigation/routes';

export function QuickReportScreen({ route }: StackScreenProps<'QuickReport'>): ReactElement {
  const closeScreen = useCloseScreen();
  const { alertRadiusM } = useOpenEvent();
  const currentDraft = useReportDrafts().find(({ id }) => id === route.params.draftId);
  // Send and Discard remove the draft before this screen closes.
  const draft = useLastValue(currentDraft ?? null, 'the draft');

  return (
    <QuickReportForm
      key={draft.id}
      draft={draft}
      alertRadiusM={alertRadiusM}
      onClose={closeScreen}
    />
  );
}
