import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';
import type { DatePickerProps } from '../DatePicker';

/** Android has no combined picker, so `datetime` shows the date dialog and then the time dialog. */
export function AndroidDatePicker({
  mode,
  initialValue,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const confirmValue = useEffectEvent((value: Date) => onConfirm(value));
  const cancelPicker = useEffectEvent(() => onCancel());
  const getInitialValue = useEffectEvent(() => initialValue);

  useEffect(() => {
    let openStep: 'date' | 'time' | null = null;

    function showStep(step: 'date' | 'time', value: Date) {
      function handleDismiss() {
        if (openStep !== null) {
          openStep = null;
          cancelPicker();
        }
      }
      openStep = step;
      DateTimePickerAndroid.open({
        mode: step,
        value,
        is24Hour: uses24HourClock(),
        onValueChange(_event, pickedValue) {
          openStep = null;
          if (step === 'date' && mode === 'datetime') {
            showStep('time', pickedValue);
          } else {
            confirmValue(pickedValue);
          }
        },
        onDismiss: handleDismiss,
        onError: handleDismiss,
      });
    }

    showStep('date', getInitialValue());
    return () => {
      if (openStep !== null) {
        DateTimePickerAndroid.dismiss(openStep);
        openStep = null;
      }
    };
  }, [mode]);

  return null;
}
