import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { invalidateTopics } from '@/services/api/invalidation';
import type { AffectedRider } from '@/utils/route-changes';

interface GuardedMutationOptions<Input> {
  fetchAffectedRiders: (input: Input) => Promise<AffectedRider[]>;
  applyChange: (input: Input) => Promise<unknown>;
  /** Asks for confirmation even when no rider is affected. */
  alwaysConfirms?: boolean;
  onSuccess: (input: Input) => void;
  onError?: (error: Error) => void;
}

export interface RiderWarning {
  riders: AffectedRider[];
  isPending: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export interface GuardedMutation<Input> {
  submitChange: (input: Input) => void;
  /** Set while the change waits for the driver's confirmation. */
  warning: RiderWarning | null;
  /** The input most recently sent to the server. */
  lastInput: Input | undefined;
  isPending: boolean;
  error: Error | null;
}

/** A change to routes that first shows the driver which riders it affects, if any. */
export function useGuardedMutation<Input>({
  fetchAffectedRiders,
  applyChange,
  alwaysConfirms,
  onSuccess,
  onError,
}: GuardedMutationOptions<Input>): GuardedMutation<Input> {
  const [heldChange, setHeldChange] = useState<{ input: Input; riders: AffectedRider[] } | null>(
    null,
  );

  const change = useMutation({
    mutationFn: (input: Input) => applyChange(input),
    onSuccess: (_output, input) => {
      setHeldChange(null);
      onSuccess(input);
    },
    onError: (error) => {
      setHeldChange(null);
      onError?.(error);
    },
    onSettled: () => void invalidateTopics(['routes', 'requests', 'rides']),
  });

  const riderCheck = useMutation({
    mutationFn: (input: Input) => fetchAffectedRiders(input),
  });

  function submitChange(input: Input): void {
    // A callback passed to `mutate` is skipped after unmount, so leaving abandons the change.
    riderCheck.mutate(input, {
      onSuccess: (riders) => {
        if (alwaysConfirms || riders.length > 0) setHeldChange({ input, riders });
        else change.mutate(input);
      },
    });
  }

  const isPending = riderCheck.isPending || change.isPending;
  return {
    submitChange,
    warning: heldChange && {
      riders: heldChange.riders,
      isPending,
      onConfirm: () => change.mutate(heldChange.input),
      onClose: () => setHeldChange(null),
    },
    lastInput: change.variables,
    isPending,
    error: isPending ? null : (riderCheck.error ?? change.error),
  };
}
