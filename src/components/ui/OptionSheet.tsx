import type { ComponentProps, ReactElement, ReactNode } from 'react';

import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
};

type Props<Value> = Omit<ComponentProps<typeof Sheet>, 'children' | 'isScrollable'> & {
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** The sheet stays open until the caller changes `isVisible`. */
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends string | number | null>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, label, description, icon, leading }) => (
          <OptionRow
            key={String(value)}
            title={label}
            subtitle={description}
            icon={icon}
            leading={leading}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
