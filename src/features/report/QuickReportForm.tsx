import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  ConfirmationSheet,
  IconButton,
  PanelHeader,
  Screen,
  useBackButton,
  useIsScreenFocused,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { hasUserInput } from '../../services/reportDrafts/draftRules';
import type { ReportDraft } from '../../services/reportDrafts/types';
import { spacing } from '../../theme';
import { DraftFormFields } from './DraftFormFields';
import { getDraftHeading } from './draftText';
import { useDraftForm } from './useDraftForm';

type Props = { draft: ReportDraft; alertRadiusM: number; onClose: () => void };

/** Only Close and Android's back button discard the draft. Any other exit keeps it. */
export function QuickReportForm({ draft, alertRadiusM, onClose }: Props): ReactElement {
  const { reportDrafts } = useServices();
  const { control, sendReport } = useDraftForm(draft, onClose);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackButton(requestClose, useIsScreenFocused());

  function discardDraft(): void {
    reportDrafts.discard(draft.id);
    onClose();
  }

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUserInput(draft)) setIsConfirmingDiscard(true);
    else discardDraft();
  }

  return (
    <Screen
      header={
        <PanelHeader
          {...getDraftHeading(draft)}
          trailing={
            <IconButton
              icon="close"
              label="Close report"
              variant="onPanel"
              size="gloved"
              onPress={requestClose}
            />
          }
        />
      }
      footer={<Button label="Send" icon="send" size="gloved" onPress={sendReport} />}
      contentStyle={styles.content}
    >
      <DraftFormFields draft={draft} control={control} alertRadiusM={alertRadiusM} />
      <ConfirmationSheet
        isVisible={isConfirmingDiscard}
        title="Discard this report?"
        message="It hasn’t been sent, so HQ won’t see it."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardDraft}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
});
