import type { ReactNode } from 'react';
import { useTheme } from '@/contexts/theme';
import type { FieldProps } from '@/hooks/use-form-field';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Icon } from './icon';
import { Column } from './layout';
import { useStyles } from './styles/choice-row.styles';
import { Touchable } from './touchable';

export const CHOICE_ICONS = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface ChoiceRowProps extends FieldProps<boolean> {
  role: keyof typeof CHOICE_ICONS;
  label: string;
  description?: string;
  /** Decoration before the label, such as an avatar. It gives way to large text. */
  leading?: ReactNode;
  disabled?: boolean;
}

export function ChoiceRow({
  role,
  label,
  description,
  leading,
  value,
  onChange,
  error,
  disabled,
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Column gap="xs">
      <Touchable
        role={role}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, value && styles.selected]}
      >
        <Icon name={CHOICE_ICONS[role][value ? 'on' : 'off']} size={24} />
        {!isLargeText && leading}
        <Column grow>
          <AppText>{label}</AppText>
          {description !== undefined && (
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          )}
        </Column>
      </Touchable>
      {error ? <FieldError label={label} message={error} /> : null}
    </Column>
  );
}
