import type { ComponentProps, ReactElement } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text, TextField } from '../../components/ui';
import type { DraftFields } from '../../services/reportDrafts/types';
import { spacing } from '../../theme';

/** Above this font scale a caption no longer fits inside the field. */
const INSET_CAPTION_MAX_FONT_SCALE = 1.15;

type Props = UseControllerProps<DraftFields, 'typedKm' | 'carNumber' | 'note'> &
  ComponentProps<typeof TextField> & {
    /** Says what a short value is, once it has replaced the placeholder. */
    caption?: string;
  };

export function DraftTextField(props: Props): ReactElement {
  const { control, name, rules, caption, style, ...fieldProps } = props;
  const { field, fieldState } = useController({ control, name, rules });
  const { ref, value, onChange, onBlur } = field;
  const isLargeText = useWindowDimensions().fontScale > INSET_CAPTION_MAX_FONT_SCALE;

  return (
    <View style={style}>
      <TextField
        {...fieldProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        returnKeyType="done"
        isLabelHidden={!isLargeText}
        isGloved
      />
      {caption && value !== '' && !isLargeText && (
        <Text variant="caption" tone="secondary" aria-hidden style={styles.caption}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { position: 'absolute', top: 6, left: spacing.lg, pointerEvents: 'none' },
});
