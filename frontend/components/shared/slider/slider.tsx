import NativeSlider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, range, step, value, onChange }: SliderProps): ReactNode {
  const { colors } = useTheme();
  // The native slider is uncontrolled: writing `value` back during a drag makes the thumb jump.
  const [initialValue] = useState(value);
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={range.min}
      maximumValue={range.max}
      step={step}
      value={initialValue}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.fieldBorder}
      thumbTintColor={colors.primary}
      style={{ height: MIN_TARGET_SIZE }}
    />
  );
}
