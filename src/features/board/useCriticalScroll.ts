import { useEffect, useRef, type RefObject } from 'react';
import { useWindowDimensions, type FlatList, type LayoutChangeEvent } from 'react-native';

import { isUnseenCritical } from '../../helpers/incidents';
import type { Incident } from '../../services/api/types';

type CriticalScroll = {
  listRef: RefObject<FlatList<Incident> | null>;
  handleListLayout: (event: LayoutChangeEvent) => void;
  handleHeaderLayout: (event: LayoutChangeEvent) => void;
};

/** A row and its gap at the default font scale. A row that has just arrived is not measured yet. */
const ROW_HEIGHT_DP = 76;

/** Scrolls as near to the top as keeps the first unseen Critical row in view, when it changes. */
export function useCriticalScroll(incidents: Incident[]): CriticalScroll {
  const listRef = useRef<FlatList<Incident>>(null);
  const heights = useRef({ list: Infinity, header: 0 });
  const { fontScale } = useWindowDimensions();
  const rowIndex = incidents.findIndex(isUnseenCritical);
  const incidentId = incidents[rowIndex]?.id;

  useEffect(() => {
    if (!incidentId) return;
    const { list, header } = heights.current;
    const rowBottom = header + (rowIndex + 1) * ROW_HEIGHT_DP * fontScale;
    listRef.current?.scrollToOffset({ offset: Math.max(0, rowBottom - list), animated: false });
  }, [incidentId, rowIndex, fontScale]);

  return {
    listRef,
    handleListLayout: ({ nativeEvent }) => {
      // A hidden tab reports an empty layout.
      if (nativeEvent.layout.height > 0) heights.current.list = nativeEvent.layout.height;
    },
    handleHeaderLayout: ({ nativeEvent }) => {
      heights.current.header = nativeEvent.layout.height;
    },
  };
}
