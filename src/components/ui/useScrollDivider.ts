import { useState } from 'react';
import type { ScrollViewProps, ViewStyle } from 'react-native';

import { colors, spacing } from '../../theme';

type ScrollDivider = {
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
  dividerStyle: ViewStyle;
};

/** Gives a footer a top border while the content above it overflows, as a sign that it scrolls. */
export function useScrollDivider(): ScrollDivider {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  // An overflow of only the content's bottom padding hides nothing.
  const isOverflowing = contentHeight - viewportHeight > spacing.sm;

  return {
    scrollViewProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
    dividerStyle: {
      borderTopWidth: 1,
      borderTopColor: isOverflowing ? colors.border : colors.transparent,
    },
  };
}
