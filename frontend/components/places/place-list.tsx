import type { Place } from '@tuleruta/contract/schemas/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/shared/icon';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';

const PLACE_ICONS: Record<Place['kind'] | NonNullable<Place['category']>, IconName> = {
  work: 'briefcase-outline',
  health: 'medkit-outline',
  school: 'school-outline',
  transit: 'bus-outline',
  shop: 'cart-outline',
  park: 'leaf-outline',
  other: 'location-outline',
  place: 'location-outline',
  corner: 'trail-sign-outline',
  street: 'trail-sign-outline',
  address: 'home-outline',
  town: 'business-outline',
  zip: 'mail-outline',
  area: 'scan-outline',
};

interface PlaceListProps {
  title?: string;
  places: Place[];
  getDescription?: (place: Place) => string;
  onChoose: (place: Place) => void;
}

export function PlaceList({ title, places, getDescription, onChoose }: PlaceListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MenuGroup title={title}>
      {places.map((place) => (
        <MenuRow
          key={`${place.label}:${place.lat}:${place.lng}`}
          icon={PLACE_ICONS[place.category ?? place.kind]}
          label={place.label}
          description={
            getDescription?.(place) ?? (place.approximate ? t('places.approximate') : undefined)
          }
          onPress={() => onChoose(place)}
        />
      ))}
    </MenuGroup>
  );
}
