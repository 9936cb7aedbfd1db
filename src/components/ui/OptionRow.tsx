import type { ReactElement } from 'react';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading'> & {
  isSelected: boolean;
  onPress: () => void;
};

/** A row that acts as a radio button. */
export function OptionRow({ isSelected, ...rowProps }: Props): ReactElement {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-label={rowProps.title}
      aria-checked={isSelected}
      isTitleBold={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? colors.accent : colors.inactive}
        />
      }
    />
  );
}
