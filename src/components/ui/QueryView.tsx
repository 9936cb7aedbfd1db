import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { useRetry } from '../../hooks/useRetry';
import { getErrorText } from '../../lib/errorText';
import { ErrorState } from './ErrorState';
import { OfflineNotice } from './OfflineNotice';
import { SkeletonList } from './Skeleton';

type Props<Data> = {
  query: UseQueryResult<Data>;
  /** The heading of the error state, such as "Can’t load the stages". */
  errorTitle: string;
  skeleton?: ReactNode;
  /** Shows the offline notice even though the last fetch succeeded. */
  isOffline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Calls `children` only with loaded data, so that an empty state never stands for a failure. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton = <SkeletonList />,
  isOffline,
  children,
}: Props<Data>): ReactElement {
  const refetchData = useRetry(query);

  if (query.data !== undefined) {
    return (
      <>
        {(query.isError || isOffline) && (
          <OfflineNotice updatedAtMs={query.dataUpdatedAt} onRetry={refetchData} />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!query.isError) return <>{skeleton}</>;
  return (
    <ErrorState
      title={errorTitle}
      message={getErrorText(query.error)}
      isRetrying={query.isFetching}
      onRetry={refetchData}
    />
  );
}
