import { CODE_LENGTH } from '@tuleruta/contract/limits';
import { normalizeCode } from '@tuleruta/contract/sign-in-code';
import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { FieldProps } from '@/hooks/use-form-field';
import { AppText } from './app-text';
import { Field } from './field';
import { useStyles } from './styles/code-field.styles';
import { useStyles as useFieldStyles } from './styles/field.styles';

interface CodeFieldProps
  extends FieldProps<string>, Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  label: string;
}

/** Looks like six boxes but is one input, so that paste and autofill work. */
export function CodeField({
  label,
  value,
  onChange,
  error,
  ...inputProps
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <Field label={label} error={error}>
      <View>
        <View aria-hidden style={styles.digits}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                styles.digit,
                isFocused && index === activeIndex && fieldStyles.focusedBox,
                Boolean(error) && fieldStyles.invalidBox,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          {...inputProps}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={(text) =>
            onChange(normalizeCode(text).replace(/\D/g, '').slice(0, CODE_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={styles.hiddenInput}
        />
      </View>
    </Field>
  );
}
