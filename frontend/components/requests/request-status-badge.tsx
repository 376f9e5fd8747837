import type { RequestStatus } from '@tuleruta/contract/schemas/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '@/components/shared/badge';

const APPEARANCES: Record<RequestStatus, Omit<BadgeProps, 'label'>> = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  accepted: { icon: 'checkmark-circle', tone: 'positive' },
  declined: { icon: 'close-circle', tone: 'error' },
  cancelled: { icon: 'ban-outline', tone: 'neutral' },
  removed: { icon: 'person-remove-outline', tone: 'neutral' },
};

export function RequestStatusBadge({ status }: { status: RequestStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`requests.status.${status}`)} {...APPEARANCES[status]} />;
}
