import type { Point } from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import type { ReactNode } from 'react';
import { BottomSheet } from '@/components/shared/bottom-sheet';
import { usePlacePicker } from '@/hooks/places/use-place-picker';
import { PinStep } from './pin-step';
import { PublicSpotStep } from './public-spot-step';
import { SearchStep } from './search-step';

interface PlacePickerProps {
  title: string;
  currentPoint?: Point | null;
  isPublic: boolean;
  onPick: (place: Place) => void;
  onClose: () => void;
}

export function PlacePicker({
  title,
  currentPoint,
  isPublic,
  onPick,
  onClose,
}: PlacePickerProps): ReactNode {
  const picker = usePlacePicker(isPublic, onPick);
  const { step } = picker;
  return (
    <BottomSheet fullHeight title={title} onClose={onClose}>
      {step.name === 'search' && <SearchStep picker={picker} />}
      {step.name === 'pin' && <PinStep picker={picker} initialPoint={currentPoint} />}
      {step.name === 'publicSpots' && (
        <PublicSpotStep picker={picker} point={step.point} spots={step.spots} />
      )}
    </BottomSheet>
  );
}
