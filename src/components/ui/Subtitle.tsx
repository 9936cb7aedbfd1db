import type { ReactElement } from 'react';

import { Text } from './Text';

type Props = { text: string | undefined; maxFontSizeMultiplier?: number };

/** The secondary line below a title. Renders nothing without `text`. */
export function Subtitle({ text, ...textProps }: Props): ReactElement | null {
  if (!text) return null;

  return (
    <Text variant="label" tone="secondary" {...textProps}>
      {text}
    </Text>
  );
}
