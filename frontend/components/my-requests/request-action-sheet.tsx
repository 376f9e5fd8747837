import type { SeatRequest } from '@tuleruta/contract/schemas/requests';
import type { ReactNode } from 'react';
import { SafetySheet } from '@/components/safety/safety-sheet';
import { CancelRequestSheet } from './cancel-request-sheet';
import { DropDaysSheet } from './drop-days-sheet';

export type RequestAction = 'cancel' | 'dropDays' | 'safety';

interface RequestActionSheetProps {
  action: RequestAction;
  request: SeatRequest;
  onClose: () => void;
}

export function RequestActionSheet({
  action,
  request,
  onClose,
}: RequestActionSheetProps): ReactNode {
  const { driver } = request.route;
  switch (action) {
    case 'cancel':
      return <CancelRequestSheet request={request} onClose={onClose} />;
    case 'dropDays':
      return <DropDaysSheet request={request} onClose={onClose} />;
    case 'safety':
      return driver && <SafetySheet person={driver} onClose={onClose} />;
  }
}
