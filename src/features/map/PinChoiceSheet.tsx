import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner, Sheet } from '../../components/ui';
import { formatCount } from '../../helpers/format';
import type { Incident, Role, Stage } from '../../services/api/types';
import { spacing } from '../../theme';
import { IncidentRow } from '../incidents/IncidentRow';
import type { PinChoice } from './usePinChoice';

type Props = {
  choice: PinChoice;
  /** Adds stage codes to the rows, for a map of several stages. */
  stages?: Stage[];
  viewerRole: Role;
  nowMs: number;
};

/** Up to this count the sheet fits its rows. A longer list is virtualised and takes full height. */
const MAX_FITTED_ROW_COUNT = 8;

export function PinChoiceSheet({ choice, stages, viewerRole, nowMs }: Props): ReactElement {
  const { incidents, queuedCount } = choice;
  const isFitted = incidents.length <= MAX_FITTED_ROW_COUNT;

  function renderRow(incident: Incident): ReactElement {
    return (
      <IncidentRow
        key={incident.id}
        incident={incident}
        stage={stages?.find(({ id }) => id === incident.stageId)}
        viewerRole={viewerRole}
        nowMs={nowMs}
        onPress={choice.openIncident}
      />
    );
  }

  return (
    <Sheet
      isVisible={choice.isVisible}
      title={`${formatCount(incidents.length + queuedCount, 'report')} here`}
      subtitle="Most urgent first"
      isScrollable={isFitted}
      onClose={choice.close}
    >
      {queuedCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={`${queuedCount} queued`}
          message="Not with HQ yet"
          onPress={choice.openQueue}
        />
      )}
      {isFitted ? (
        <View style={styles.rows}>{incidents.map(renderRow)}</View>
      ) : (
        <FlatList
          data={incidents}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={styles.rows}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
