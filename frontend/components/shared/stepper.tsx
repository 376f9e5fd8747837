import type { Range } from '@tuleruta/contract/limits';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { FieldProps } from '@/hooks/use-form-field';
import { AppText } from './app-text';
import { Field } from './field';
import { IconButton } from './icon-button';
import { LiveText } from './live-text';
import { useStyles } from './styles/field.styles';

interface StepperProps extends FieldProps<number> {
  label: string;
  range: Range;
  decrementLabel: string;
  incrementLabel: string;
}

export function Stepper({
  label,
  range,
  decrementLabel,
  incrementLabel,
  value,
  onChange,
  error,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const [announcement, setAnnouncement] = useState<string>();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    setAnnouncement(`${label}: ${nextValue}`);
  }

  return (
    <Field label={label} error={error}>
      <View role="group" aria-label={label} style={[styles.box, styles.stepperBox]}>
        <IconButton
          variant="tinted"
          icon="remove"
          label={decrementLabel}
          disabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <AppText variant="title">{value}</AppText>
        <IconButton
          variant="tinted"
          icon="add"
          label={incrementLabel}
          disabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
      <LiveText style={styles.visuallyHidden}>{announcement}</LiveText>
    </Field>
  );
}
