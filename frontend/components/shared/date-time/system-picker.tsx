// The platform's date and time picker: a dialog on Android, a wheel in a bottom sheet on iOS.

import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { LOCALES } from '@tuleruta/contract/language';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '@/contexts/theme';
import { useLanguage } from '@/services/language';
import { BottomSheet } from '../bottom-sheet';
import { Button } from '../button';
import { Column } from '../layout';

interface SystemPickerProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minuteInterval?: 5 | 15;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

function AndroidPicker({
  mode,
  initialValue,
  minuteInterval,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: SystemPickerProps): null {
  const { t } = useTranslation();

  const handleResult = useEffectEvent(({ type }: DateTimePickerEvent, selected?: Date) => {
    onClose();
    if (type === 'set' && selected) onConfirm(selected);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      minuteInterval,
      minimumDate,
      maximumDate,
      value: initialValue,
      is24Hour: false,
      // The dialog's own button labels follow the phone's language, not the app's.
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onChange: (event, selected) => handleResult(event, selected),
      onError: onClose,
    }),
  );

  // The library's component opens the dialog again on a re-render, which resets the selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an Effect Event is not a dependency
  }, [mode]);

  return null;
}

function IosPicker({
  title,
  initialValue,
  onConfirm,
  onClose,
  ...pickerProps
}: SystemPickerProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const language = useLanguage();
  const [value, setValue] = useState(initialValue);

  function confirmValue(): void {
    onClose();
    onConfirm(value);
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
    >
      <Column centered>
        <DateTimePicker
          {...pickerProps}
          value={value}
          display="spinner"
          locale={LOCALES[language]}
          themeVariant={scheme}
          onChange={(_event, selected) => setValue(selected ?? value)}
        />
      </Column>
    </BottomSheet>
  );
}

export const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
