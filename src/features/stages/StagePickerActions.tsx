import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Row, RowGroup } from '../../components/ui';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import type { Stage } from '../../services/api/types';
import { StageChoiceSheet } from '../board/StageChoiceSheet';

type Props = { stages: Stage[] };

/** For RACB, HQ and the 0 car: a stage's Clearance without opening its map, and HQ's Event setup. */
export function StagePickerActions({ stages }: Props): ReactElement | null {
  const navigation = useNavigation();
  const { role } = useOpenEvent();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const clearanceTitle = role === 'RACB' ? 'Request a release' : 'Clearance';
  if (stages.length === 0 && role !== 'HQ') return null;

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
      <StageChoiceSheet
        title={clearanceTitle}
        stages={isSheetVisible ? stages : null}
        onSelect={({ id }) => navigation.navigate('Clearance', { stageId: id })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
