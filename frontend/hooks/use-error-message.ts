import { useTranslation } from 'react-i18next';
import { getFailureCode, getFieldProblems } from '@/services/api/api-error';

/** The translated cause of `error`, or undefined if there is no error. */
export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  if (!error) return undefined;
  const [fieldProblem] = Object.values(getFieldProblems(error));
  const code = getFailureCode(error);
  return code === 'INVALID_INPUT' && fieldProblem
    ? t(`problems.${fieldProblem}`)
    : t(`errors.${code}`);
}
