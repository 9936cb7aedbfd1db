import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** A refusal, as in battery saver mode, leaves the phone's own screen timeout in force. */
function ignoreRefusal(): void {}

/** Keeps the display on while the screen is focused. A tab stays mounted after the user leaves. */
export function useScreenAwake(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      activateKeepAwakeAsync(tag).catch(ignoreRefusal);
      return () => void deactivateKeepAwake(tag).catch(ignoreRefusal);
    }, [tag]),
  );
}
