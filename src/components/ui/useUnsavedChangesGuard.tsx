import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmationSheet } from './ConfirmationSheet';

type UnsavedChangesGuard = {
  /** Render it anywhere in the screen. */
  discardSheet: ReactElement;
  /** Call it before navigating away after a successful save. */
  disableGuard: () => void;
};

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    disableGuard: () => {
      isDisabledRef.current = true;
    },
    discardSheet: (
      <ConfirmationSheet
        isVisible={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered here isn’t saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
  };
}
