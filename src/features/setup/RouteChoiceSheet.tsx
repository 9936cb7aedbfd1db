import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { OptionRow, RowGroup, Sheet } from '../../components/ui';
import { formatLength } from '../../helpers/format';
import { spacing } from '../../theme';
import { RouteThumbnail } from '../map/RouteThumbnail';
import type { RouteImport } from './useRouteImport';

type Props = { routeImport: RouteImport };

export function RouteChoiceSheet({ routeImport }: Props): ReactElement | null {
  const { choice, importedRoute, selectRoute, setChoice } = routeImport;
  if (!choice) return null;

  return (
    <Sheet
      isVisible
      title="Which route is this stage?"
      subtitle={`${choice.routes.length} routes in ${choice.file.name}`}
      isScrollable={false}
      onClose={() => setChoice(null)}
    >
      <FlatList
        data={choice.routes}
        contentContainerStyle={styles.list}
        renderItem={({ item: route, index }) => (
          <RowGroup>
            <OptionRow
              leading={<RouteThumbnail routePoints={route.routePoints} width={64} height={56} />}
              title={route.name ?? `Route ${index + 1}`}
              subtitle={formatLength(route.lengthM)}
              isSelected={route === importedRoute?.route}
              onPress={() => selectRoute(choice, index)}
            />
          </RowGroup>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
