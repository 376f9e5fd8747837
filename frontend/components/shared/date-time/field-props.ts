interface DateTimeFieldProps {
  label: string;
  value: string | null;
  onChange: (value: string) => void;
  hint?: string;
  error?: string;
}

/** Values are `HH:mm`. */
export interface TimeFieldProps extends DateTimeFieldProps {
  stepMinutes: 5 | 15;
}

/** Values are `YYYY-MM-DD`. */
export interface DateFieldProps extends DateTimeFieldProps {
  minDate: string;
  maxDate: string;
}
