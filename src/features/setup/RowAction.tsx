import type { ReactElement } from 'react';

import { Text } from '../../components/ui';

type Props = { label: string };

/** The trailing word that says what a press on a `Row` does. */
export function RowAction({ label }: Props): ReactElement {
  return (
    <Text tone="accent" isBold>
      {label}
    </Text>
  );
}
