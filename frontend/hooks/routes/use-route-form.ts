import { zodResolver } from '@hookform/resolvers/zod';
import type { RouteFields } from '@tuleruta/contract/schemas/routes';
import { useState } from 'react';
import {
  useForm,
  type Control,
  type UseFormHandleSubmit,
  type UseFormSubscribe,
} from 'react-hook-form';
import { setServerProblems } from '@/hooks/use-form-field';
import { getFailureCode } from '@/services/api/api-error';
import { routeFormSchema, type RouteFormValues } from '@/utils/route-form';

export type RouteFormControl = Control<RouteFormValues, unknown, RouteFields>;

export interface RouteFormState {
  control: RouteFormControl;
  handleSubmit: UseFormHandleSubmit<RouteFormValues, RouteFields>;
  subscribe: UseFormSubscribe<RouteFormValues>;
  /** Shows a refusal beside its field, or as the upgrade prompt. */
  handleRefusal: (error: Error) => void;
  isUpgradePromptOpen: boolean;
  closeUpgradePrompt: () => void;
  isFinished: boolean;
  /** Leaves the screen without asking about unsaved changes. */
  finishEditing: () => void;
}

/** The state that creating and editing a route share. */
export function useRouteForm(defaultValues: RouteFormValues): RouteFormState {
  const { control, handleSubmit, setError, subscribe } = useForm({
    resolver: zodResolver(routeFormSchema),
    defaultValues,
  });
  const [isUpgradePromptOpen, setIsUpgradePromptOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  return {
    control,
    handleSubmit,
    subscribe,
    handleRefusal: (error) => {
      setServerProblems(error, setError);
      setIsUpgradePromptOpen(getFailureCode(error) === 'ROUTE_LIMIT');
    },
    isUpgradePromptOpen,
    closeUpgradePrompt: () => setIsUpgradePromptOpen(false),
    isFinished,
    finishEditing: () => setIsFinished(true),
  };
}
