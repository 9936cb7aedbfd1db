import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Sheet, StageNumberTile, StageStatusChip } from '../../components/ui';
import { formatStageTitle } from '../../helpers/labels';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import type { Stage } from '../../services/api/types';

type Props = { stages: Stage[] };

/** For RACB, HQ and the 0 car: a stage's Clearance without opening its map, and HQ's Event setup. */
export function StageActions({ stages }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { role } = useOpenEvent();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const clearanceTitle = role === 'RACB' ? 'Request a release' : 'Clearance';
  if (stages.length === 0 && role !== 'HQ') return null;

  function openClearance(stageId: string): void {
    setIsSheetVisible(false);
    navigation.navigate('Clearance', { stageId });
  }

  return (
    <>
      <RowGroup>
        {role === 'HQ' && (
          <Row
            icon="construct-outline"
            title="Event setup"
            subtitle="Details, routes and stage status"
            onPress={() => navigation.navigate('EventSetup')}
          />
        )}
        {stages.length > 0 && (
          <Row icon="flag-outline" title={clearanceTitle} onPress={() => setIsSheetVisible(true)} />
        )}
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={clearanceTitle}
        subtitle="Which stage?"
        onClose={() => setIsSheetVisible(false)}
      >
        <RowGroup>
          {stages.map((stage) => (
            <Row
              key={stage.id}
              leading={<StageNumberTile number={stage.number} />}
              title={stage.name}
              isTitleBold
              aria-label={formatStageTitle(stage)}
              trailing={<StageStatusChip stage={stage} />}
              onPress={() => openClearance(stage.id)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
