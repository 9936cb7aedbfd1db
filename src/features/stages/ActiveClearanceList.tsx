import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Row, RowGroup } from '../../components/ui';
import { useClearance } from '../../hooks/clearance/useClearance';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import type { Stage } from '../../services/api/types';
import { getClearanceShortcuts } from './clearanceShortcuts';

const CARD_VARIANTS = { waiting: 'plain', actionRequired: 'accent', blocked: 'danger' } as const;

type Props = { stages: Stage[] };

export function ActiveClearanceList({ stages }: Props): ReactElement {
  const navigation = useNavigation();
  const requests = useClearance().data?.requests ?? [];
  const shortcuts = getClearanceShortcuts(stages, requests, useOpenEvent().role);

  return (
    <>
      {shortcuts.map(({ stageId, title, subtitle, urgency }) => (
        <RowGroup key={stageId} variant={CARD_VARIANTS[urgency]}>
          <Row
            icon={urgency === 'blocked' ? 'warning' : 'flag'}
            tone={urgency === 'blocked' ? 'danger' : 'info'}
            title={title}
            subtitle={subtitle}
            isTitleBold
            onPress={() => navigation.navigate('Clearance', { stageId })}
          />
        </RowGroup>
      ))}
    </>
  );
}
