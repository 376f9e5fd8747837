// The slider library's own web version has no keyboard control.

import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme';
import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, range, step, value, onChange }: SliderProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={range.min}
      max={range.max}
      step={step}
      value={value}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        height: MIN_TARGET_SIZE,
        margin: 0,
        accentColor: colors.primary,
        colorScheme: scheme,
      }}
    />
  );
}
