import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from './types';

/** Opens the dialog once: the library's component resets the selection on every render. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, initialValue, minimumDate, maximumDate, onConfirm, onCancel } = props;

  const confirmValue = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => cancelSelection(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
