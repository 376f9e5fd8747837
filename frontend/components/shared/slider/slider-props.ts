import type { Range } from '@tuleruta/contract/limits';

export interface SliderProps {
  /** For screen readers, like `valueText`. */
  label: string;
  valueText: string;
  range: Range;
  step: number;
  value: number;
  onChange: (value: number) => void;
}
