import type { Person } from '@tuleruta/contract/schemas/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/contexts/theme';
import { AppText } from './app-text';
import { Avatar } from './avatar';
import { ProBadge } from './badge';
import { Column, Row } from './layout';

interface PersonRowProps {
  /** Null for a deleted account. */
  person: (Omit<Person, 'id'> & { isPro?: boolean }) | null;
  description?: string;
  trailing?: ReactNode;
}

export function PersonRow({ person, description, trailing }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Row wrap={isLargeText} gap="md">
      {!isLargeText && <Avatar person={person} />}
      <Column grow wideForLargeText>
        <Row wrap gap="xs">
          <AppText variant="row">{person?.displayName ?? t('common.deletedUser')}</AppText>
          {person?.isPro && <ProBadge />}
        </Row>
        {description !== undefined && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
