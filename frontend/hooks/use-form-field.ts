import { toFieldProblem } from '@tuleruta/contract/errors';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormSetError,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getFieldProblems } from '@/services/api/api-error';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

/** Props for a shared control that edits one field of a form, with its error translated. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  control: Control<Values, unknown, Output>,
  name: Name,
): FieldProps<FieldPathValue<Values, Name>> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && t(`problems.${toFieldProblem(fieldState.error.message)}`);
  return { value: field.value, onChange: field.onChange, error };
}

/** Shows the server's field problems beside their fields. */
export function setServerProblems<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  for (const [name, message] of Object.entries(getFieldProblems(error))) {
    setError(name as FieldPath<Values>, { message });
  }
}

/** `error`, unless `setServerProblems` already shows it beside a field. */
export const getFormLevelError = (error: unknown): unknown =>
  Object.keys(getFieldProblems(error)).length > 0 ? null : error;
