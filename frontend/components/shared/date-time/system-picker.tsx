// The platform's date and time picker: a dialog on Android, a wheel in a bottom sheet on iOS.

import DateTimePicker from '@react-native-community/datetimepicker';
import { LOCALES } from '@tuleruta/contract/language';
import { useState, type ReactNode } from 'react';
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

export function SystemPicker({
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

  function confirmValue(confirmedValue: Date): void {
    onClose();
    onConfirm(confirmedValue);
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        value={value}
        is24Hour={false}
        // The dialog's own button labels follow the phone's language, not the app's.
        positiveButton={{ label: t('common.done') }}
        negativeButton={{ label: t('common.cancel') }}
        onChange={({ type }, selected) =>
          type === 'set' && selected ? confirmValue(selected) : onClose()
        }
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => confirmValue(value)} />}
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
