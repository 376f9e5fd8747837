// The steps of the place picker, from a typed match, the phone's position or a pin to one place.

import { useMutation } from '@tanstack/react-query';
import { isInServiceArea, type Point } from '@tuleruta/contract/geo';
import type { Place } from '@tuleruta/contract/schemas/places';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/services/api/api-error';
import { callApi } from '@/services/api/client';
import { getCurrentPosition, type PositionFailure } from '@/services/current-position';
import { addRecentPlace } from '@/services/recent-places';

type PickerStep =
  { name: 'search' | 'pin' } | { name: 'publicSpots'; point: Point; spots: Place[] };

export interface PlacePickerState {
  step: PickerStep;
  text: string;
  isLocating: boolean;
  isLoadingSpots: boolean;
  positionFailure?: PositionFailure;
  error: Error | null;
  changeText(text: string): void;
  openStep(name: 'search' | 'pin'): void;
  choosePlace(place: Place): void;
  choosePoint(point: Point): void;
  chooseCurrentPosition(): void;
}

async function fetchNearbySpots({ lat, lng }: Point): Promise<Place[]> {
  // Checked here too, so that a position beyond the service area never leaves the phone.
  if (!isInServiceArea({ lat, lng })) throw new ApiError('OUTSIDE_SERVICE_AREA');
  return (await callApi('POST /api/places/nearby', { body: { lat, lng } })).items;
}

/** With `isPublic`, a point that may be a home is never passed to `onPick`. */
export function usePlacePicker(
  isPublic: boolean,
  onPick: (place: Place) => void,
): PlacePickerState {
  const { t } = useTranslation();
  const [step, setStep] = useState<PickerStep>({ name: 'search' });
  const [text, setText] = useState('');
  const position = useMutation({ mutationFn: getCurrentPosition });
  const nearbySpots = useMutation({ mutationFn: fetchNearbySpots });

  // A reset also drops the callbacks of a pending call, so a late GPS fix cannot close the picker.
  function cancelLookups(): void {
    position.reset();
    nearbySpots.reset();
  }

  function pickPlace(place: Place): void {
    addRecentPlace(place);
    onPick(place);
  }

  function pickExactPoint(point: Point, spots: Place[]): void {
    const landmark = spots.find(({ kind }) => kind === 'area')?.label.replace(/^~ /, '');
    // As an `address`, it cannot later become a route's end by way of the recent places.
    pickPlace({
      ...point,
      label: t('places.near', { label: landmark }),
      kind: 'address',
      approximate: false,
    });
  }

  function choosePoint(point: Point): void {
    nearbySpots.mutate(point, {
      onSuccess: (spots) =>
        isPublic ? setStep({ name: 'publicSpots', point, spots }) : pickExactPoint(point, spots),
    });
  }

  return {
    step,
    text,
    isLocating: position.isPending,
    isLoadingSpots: nearbySpots.isPending,
    positionFailure: typeof position.data === 'string' ? position.data : undefined,
    error: nearbySpots.error,
    choosePoint,
    changeText: (newText) => {
      cancelLookups();
      setText(newText);
    },
    openStep: (name) => {
      cancelLookups();
      setStep({ name });
    },
    choosePlace: (place) => {
      cancelLookups();
      if (isPublic && place.kind === 'address') choosePoint(place);
      else pickPlace(place);
    },
    chooseCurrentPosition: () => {
      cancelLookups();
      position.mutate(undefined, {
        onSuccess: (result) => {
          if (typeof result !== 'string') choosePoint(result);
        },
      });
    },
  };
}
