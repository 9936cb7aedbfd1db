import { useState } from 'react';

type PullToRefresh = { isRefreshing: boolean; onRefresh: () => void };

/** Shows the spinner for the user's own pull only, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return { isRefreshing, onRefresh };
}
