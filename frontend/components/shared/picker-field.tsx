import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInitialFocus } from '@/hooks/use-initial-focus';
import { AppText } from './app-text';
import { Field } from './field';
import { Icon, type IconName } from './icon';
import { useStyles } from './styles/field.styles';
import { Touchable } from './touchable';

interface PickerFieldProps {
  label: string;
  icon: IconName;
  displayValue?: string | null;
  placeholder?: string;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  label,
  icon,
  displayValue,
  placeholder,
  hint,
  error,
  autoFocus = false,
  onPress,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const descriptionId = useId();
  const ref = useInitialFocus(autoFocus);
  const text = displayValue || placeholder || t('common.choose');
  return (
    <Field label={label} hint={hint} error={error} descriptionId={descriptionId}>
      <Touchable
        ref={ref}
        aria-label={`${label}: ${text}`}
        aria-describedby={descriptionId}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <Icon name={icon} />
        <AppText
          variant="input"
          color={displayValue ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </AppText>
      </Touchable>
    </Field>
  );
}
