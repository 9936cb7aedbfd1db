import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { OptionRow, Sheet } from '../../components/ui';
import { formatLength } from '../../helpers/format';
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
        renderItem={({ item: route, index }) => (
          <OptionRow
            leading={<RouteThumbnail routePoints={route.routePoints} width={48} />}
            title={route.name ?? `Route ${index + 1}`}
            subtitle={formatLength(route.lengthM)}
            isSelected={route === importedRoute?.route}
            onPress={() => selectRoute(choice, index)}
          />
        )}
      />
    </Sheet>
  );
}
