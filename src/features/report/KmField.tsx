import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatKm } from '../../helpers/format';
import { parseTypedKm } from '../../services/reportDrafts/draftRules';
import type { DraftFields } from '../../services/reportDrafts/types';
import { DraftTextField } from './DraftTextField';

const TYPED_KM_MAX_LENGTH = 7;

type Props = {
  control: Control<DraftFields>;
  stageLengthM: number;
  placeholder: string;
  style?: StyleProp<ViewStyle>;
};

export function KmField({ stageLengthM, ...fieldProps }: Props): ReactElement {
  const validateKm = (typedKm: string): true | string =>
    typedKm.trim() === '' ||
    parseTypedKm(typedKm, stageLengthM) !== null ||
    `Type a km from 0 to ${formatKm(stageLengthM)}, or leave it empty.`;

  return (
    <DraftTextField
      {...fieldProps}
      name="typedKm"
      rules={{ validate: validateKm }}
      label="Km from the start"
      caption="Km"
      keyboardType="decimal-pad"
      maxLength={TYPED_KM_MAX_LENGTH}
    />
  );
}
