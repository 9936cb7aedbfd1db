import { type ReactElement, useMemo } from 'react';

import { Banner, Row, ToggleRow } from '../../components/ui';
import { formatLength } from '../../helpers/format';
import { describeGap } from './gpxNotices';
import { reverseRoute } from './reverseRoute';
import { RouteCard } from './RouteCard';
import { RowAction } from './RowAction';
import type { ImportedRoute, RouteImport } from './useRouteImport';

type Props = { importedRoute: ImportedRoute; routeImport: RouteImport };

export function ImportedRouteCard({ importedRoute, routeImport }: Props): ReactElement {
  const { file, routes, routeIndex, route, isReversed } = importedRoute;
  const gapNotice = describeGap(route);
  const routePoints = useMemo(
    () => (isReversed ? reverseRoute(route.routePoints) : route.routePoints),
    [isReversed, route],
  );

  return (
    <>
      {gapNotice && <Banner tone="warning" {...gapNotice} />}
      <RouteCard routePoints={routePoints}>
        <Row
          icon="document-text-outline"
          title={formatLength(route.lengthM)}
          subtitle={file.name}
          isTitleBold
          trailing={<RowAction label="Replace" />}
          onPress={routeImport.pickFile}
        />
        {routes.length > 1 && (
          <Row
            icon="git-branch-outline"
            title={`Route ${routeIndex + 1} of ${routes.length}`}
            subtitle={route.name ?? undefined}
            trailing={<RowAction label="Change" />}
            onPress={() => routeImport.setChoice(importedRoute)}
          />
        )}
        <ToggleRow
          icon="swap-vertical"
          title="Reverse direction"
          value={isReversed}
          onValueChange={routeImport.setIsReversed}
        />
      </RouteCard>
    </>
  );
}
