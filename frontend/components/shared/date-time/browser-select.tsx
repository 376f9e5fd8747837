// For the web fields only. A browser's own date and time inputs ignore the app's language.

import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import { Field } from '../field';
import { Icon, type IconName } from '../icon';
import { useStyles } from '../styles/field.styles';
import type { TimeFieldProps } from './field-props';

interface BrowserSelectProps extends Omit<TimeFieldProps, 'stepMinutes'> {
  icon: IconName;
  options: string[];
  formatOption: (option: string) => string;
}

const SELECT_STYLE = {
  ...TEXT_VARIANTS.input,
  flex: 1,
  width: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  appearance: 'none',
  cursor: 'pointer',
} as const;

export function BrowserSelect({
  icon,
  options,
  formatOption,
  value,
  onChange,
  ...fieldProps
}: BrowserSelectProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...fieldProps} descriptionId={descriptionId}>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          Boolean(fieldProps.error) && styles.invalidBox,
        ]}
      >
        <Icon name={icon} />
        <select
          aria-label={fieldProps.label}
          aria-describedby={descriptionId}
          aria-invalid={Boolean(fieldProps.error)}
          value={value ?? ''}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...SELECT_STYLE,
            background: colors.card,
            color: value ? colors.text : colors.muted,
          }}
        >
          {!value && <option value="">{t('common.choose')}</option>}
          {options.map((option) => (
            <option key={option} value={option}>
              {formatOption(option)}
            </option>
          ))}
        </select>
      </View>
    </Field>
  );
}
