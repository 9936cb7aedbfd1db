import type { ReactElement, ReactNode } from 'react';

import { useIsKeyboardVisible } from '../../hooks/device/useIsKeyboardVisible';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Sheet } from './Sheet';
import { Text } from './Text';

type Props = {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
  /** Rendered below `message`. */
  children?: ReactNode;
};

export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isPending,
  error,
  onConfirm,
  children,
  ...sheetProps
}: Props): ReactElement {
  // Above the keyboard of a small phone, a second button would leave no room for a text field.
  const hasCancelButton = !useIsKeyboardVisible();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorText message={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isPending={isPending}
            onPress={onConfirm}
          />
          {hasCancelButton && (
            <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
          )}
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
