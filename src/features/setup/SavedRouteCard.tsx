import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, Row, Text } from '../../components/ui';
import { formatLength } from '../../helpers/format';
import { formatStageTitle } from '../../helpers/labels';
import { useStageRoute } from '../../hooks/stages/useStageRoute';
import type { Stage } from '../../services/api/types';
import { colors } from '../../theme';
import { RouteCard } from './RouteCard';
import { RowAction } from './RowAction';

type Props = { stage: Stage; isAnotherRun: boolean; onReplace: () => void };

export function SavedRouteCard({ stage, isAnotherRun, onReplace }: Props): ReactElement {
  const { data: routePoints, isError, refetch } = useStageRoute(stage);
  const canReplace = !isAnotherRun && !stage.hasHistory;
  const editText = canReplace
    ? 'To reverse it, choose its file again'
    : 'Can’t be replaced: it has incidents or clearance history';

  const placeholder = isError ? (
    <>
      <Text tone="secondary">Can’t load the route</Text>
      <Button label="Retry" variant="link" onPress={refetch} />
    </>
  ) : (
    <ActivityIndicator aria-label="Loading the route" color={colors.textSecondary} />
  );

  return (
    <RouteCard routePoints={routePoints} placeholder={placeholder}>
      <Row
        icon={canReplace ? 'document-text-outline' : 'lock-closed-outline'}
        tone={canReplace ? 'info' : 'neutral'}
        title={formatLength(stage.lengthM)}
        subtitle={isAnotherRun ? `Same route as ${formatStageTitle(stage)}` : editText}
        isTitleBold
        trailing={canReplace ? <RowAction label="Replace" /> : null}
        onPress={canReplace ? onReplace : undefined}
      />
    </RouteCard>
  );
}
