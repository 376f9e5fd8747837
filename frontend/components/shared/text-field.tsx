import { countCharacters } from '@tuleruta/contract/text';
import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/contexts/theme';
import type { FieldProps } from '@/hooks/use-form-field';
import { AppText } from './app-text';
import { Field } from './field';
import { Icon, type IconName } from './icon';
import { useStyles } from './styles/field.styles';

interface TextFieldProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  icon?: IconName;
  hint?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  value,
  onChange,
  characterLimit,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(value);
  const counter = characterLimit !== undefined && (
    <AppText
      variant="caption"
      color={characterCount > characterLimit ? 'error' : 'muted'}
      style={styles.counter}
    >
      {characterCount}/{characterLimit}
    </AppText>
  );

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      annotation={counter}
      descriptionId={descriptionId}
    >
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-describedby={descriptionId}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={colors.muted}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
      </View>
    </Field>
  );
}
