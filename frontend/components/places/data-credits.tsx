import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCredit } from '@/components/map/map-credit';
import { AppText } from '@/components/shared/app-text';
import { BottomSheet } from '@/components/shared/bottom-sheet';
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
        label={t('places.credits.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('places.credits.title')} onClose={() => setIsOpen(false)}>
          <AppText>{t('places.credits.text')}</AppText>
        </BottomSheet>
      )}
    </Row>
  );
}
