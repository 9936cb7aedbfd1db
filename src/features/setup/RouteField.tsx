import type { ReactElement } from 'react';

import { Banner, Text } from '../../components/ui';
import type { StageTarget } from '../../hooks/stages/useSaveStage';
import { describeGpxError } from './gpxNotices';
import { GpxPrompt } from './GpxPrompt';
import { ImportedRouteCard } from './ImportedRouteCard';
import { RouteChoiceSheet } from './RouteChoiceSheet';
import { SavedRouteCard } from './SavedRouteCard';
import type { RouteImport } from './useRouteImport';

type Props = { target: StageTarget; routeImport: RouteImport };

export function RouteField({ target, routeImport }: Props): ReactElement {
  const { importedRoute, pendingFileName, error, pickFile, retryUpload } = routeImport;
  const notice = error && describeGpxError(error);

  function renderRoute(): ReactElement {
    if (pendingFileName === null && importedRoute) {
      return <ImportedRouteCard importedRoute={importedRoute} routeImport={routeImport} />;
    }
    if (pendingFileName === null && target.kind !== 'add') {
      const isAnotherRun = target.kind === 'anotherRun';
      return (
        <SavedRouteCard stage={target.stage} isAnotherRun={isAnotherRun} onReplace={pickFile} />
      );
    }
    return <GpxPrompt pendingFileName={pendingFileName} onPress={pickFile} />;
  }

  return (
    <>
      {notice && (
        <Banner
          tone="danger"
          title={notice.title}
          message={notice.message}
          onPress={notice.canRetry ? retryUpload : undefined}
          trailing={
            notice.canRetry && (
              <Text tone="danger" isBold>
                Retry
              </Text>
            )
          }
        />
      )}
      {renderRoute()}
      <RouteChoiceSheet routeImport={routeImport} />
    </>
  );
}
