import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile, Row, RowGroup } from '../../components/ui';
import { useClearance } from '../../hooks/clearance/useClearance';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useStages } from '../../hooks/stages/useStages';
import { useIsConnected } from '../../hooks/useIsConnected';
import { useServerNow } from '../../hooks/useServerNow';
import { getClearanceCardState } from './clearanceCardState';

export function ClearanceCards(): ReactElement {
  const navigation = useNavigation();
  const { role } = useOpenEvent();
  const isConfirmed = useIsConnected();
  const nowMs = useServerNow();
  const stages = useStages().data ?? [];
  const requests = useClearance().data?.requests ?? [];
  const cards = stages.flatMap(
    (stage) => getClearanceCardState({ stage, requests, role, isConfirmed, nowMs }) ?? [],
  );

  return (
    <>
      {cards.map(({ stageId, variant, title, subtitle }) => (
        <RowGroup key={stageId} variant={variant}>
          <Row
            leading={
              variant === 'danger' ? (
                <IconTile icon="warning" tone="critical" />
              ) : (
                <IconTile icon="flag" />
              )
            }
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
