import type { ComponentProps, ReactElement } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField } from '../../components/ui';

type Props<Values extends FieldValues> = ComponentProps<typeof TextField> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: Props<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
