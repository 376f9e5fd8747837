import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './chip';
import type { IconName } from './icon';
import { useStyles } from './styles/segmented-control.styles';

interface SegmentedControlProps<Value> {
  /** For screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}
