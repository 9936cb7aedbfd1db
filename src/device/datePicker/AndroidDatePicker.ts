import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../../services/device';

/**
 * Opens the system dialog once. The library's component reopens it whenever a callback changes,
 * which would reset the user's selection on each render of the parent.
 */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, value, minimumDate, timezone, onConfirm, onDismiss } = props;
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  const getInitialOptions = useEffectEvent(() => ({ value, minimumDate, timeZoneName: timezone }));

  useEffect(() => {
    let isOpen = true;
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      is24Hour: true,
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      // The cleanup below also dismisses the dialog, which is not the user's cancellation.
      onDismiss: () => isOpen && handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
