import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCredit } from '@/components/map/map-credit';
import { CreditsSheet } from '@/components/settings/credits-sheet';
import { IconButton } from '@/components/shared/icon-button';
import { Row } from '@/components/shared/layout';

export function DataCredits(): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Row centered wrap gap="xs">
      <MapCredit />
      <IconButton
        icon="information-circle-outline"
        label={t('credits.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CreditsSheet onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
