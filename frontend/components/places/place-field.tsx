import type { Place } from '@tuleruta/contract/schemas/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/components/shared/picker-field';
import { PlacePicker } from './place-picker';

type PlaceValue = Pick<Place, 'label' | 'lat' | 'lng'>;

const END_ICONS = { origin: 'radio-button-on', destination: 'location' } as const;

interface PlaceFieldProps {
  label: string;
  value: PlaceValue | null | undefined;
  onChange: (place: Place) => void;
  error?: string;
  end?: keyof typeof END_ICONS;
  /** For a place that other people will see: an address, pin or GPS fix leads to a public spot nearby. */
  isPublic?: boolean;
  autoFocus?: boolean;
}

export function PlaceField({
  label,
  value,
  onChange,
  error,
  end = 'origin',
  isPublic = false,
  autoFocus,
}: PlaceFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handlePick(place: Place): void {
    setIsOpen(false);
    onChange(place);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={END_ICONS[end]}
        displayValue={value?.label}
        placeholder={t(`places.placeholder.${end}`)}
        error={error}
        autoFocus={autoFocus}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PlacePicker
          title={label}
          currentPoint={value}
          isPublic={isPublic}
          onPick={handlePick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
