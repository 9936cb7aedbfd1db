import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { Button, ConnectionChip, EmptyState, Section, Text } from '../../components/ui';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Stage } from '../../services/api/types';
import { StageCard } from './StageCard';

type Props = { stages: Stage[] };

export function StageList({ stages }: Props): ReactElement {
  const navigation = useNavigation();
  const isHq = useOpenEvent().role === 'HQ';
  const connectionStatus = useConnectionStatus();
  const openStage = useCallback(
    (stageId: string) => navigation.navigate('StageMap', { stageId }),
    [navigation],
  );

  if (stages.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title="No stages yet"
        message={
          isHq
            ? 'Add each stage from its GPX file. Crews see it straight away.'
            : 'They appear when HQ adds them.'
        }
      >
        {isHq && (
          <Button
            label="Add stage"
            icon="add"
            onPress={() => navigation.navigate('StageForm', {})}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <Section title="Stages" trailing={<ConnectionChip status={connectionStatus} />}>
      <Text variant="caption" tone="secondary">
        Until you open a stage, alerts need the app on screen.
      </Text>
      {stages.map((stage) => (
        <StageCard
          key={stage.id}
          stage={stage}
          isConnected={connectionStatus === 'connected'}
          onSelect={openStage}
        />
      ))}
    </Section>
  );
}
