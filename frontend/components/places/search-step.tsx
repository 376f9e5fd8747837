// The picker's first step: a text field over either its matches or the shortcuts.

import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, ScrollView, View, type TextInput } from 'react-native';
import { IS_MAP_AVAILABLE } from '@/components/map/map-availability';
import { Banner, ErrorBanner } from '@/components/shared/banner';
import { Button } from '@/components/shared/button';
import { MenuGroup } from '@/components/shared/menu-group';
import { MenuRow } from '@/components/shared/menu-row';
import { Skeleton } from '@/components/shared/skeleton';
import { TextField } from '@/components/shared/text-field';
import { useIsOnline } from '@/hooks/use-is-online';
import { useOverlayAutofocus } from '@/hooks/use-overlay-autofocus';
import type { PlacePickerState } from '@/hooks/places/use-place-picker';
import { usePlaceSearch } from '@/hooks/places/use-place-search';
import { clearRecentPlaces, useRecentPlaces } from '@/services/recent-places';
import { DataCredits } from './data-credits';
import { PlaceList } from './place-list';
import { PlaceMatchList } from './place-match-list';
import { useStyles } from './styles/place-picker.styles';

export function SearchStep({ picker }: { picker: PlacePickerState }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const search = usePlaceSearch(picker.text);
  const hasCachedMatches = search.isCurrent && search.query.data !== undefined;
  const inputRef = useRef<TextInput>(null);
  const autoFocus = useOverlayAutofocus(inputRef);

  useEffect(() => {
    if (picker.positionFailure) inputRef.current?.focus();
  }, [picker.positionFailure]);

  function renderChoices(): ReactNode {
    if (picker.isLoadingSpots) return <Skeleton cardCount={2} />;
    if (!isOnline && !hasCachedMatches) {
      return (
        <>
          <Banner tone="warning" icon="cloud-offline-outline" message={t('places.offline')} />
          <RecentPlaces picker={picker} />
        </>
      );
    }
    if (search.isActive) return <PlaceMatchList picker={picker} search={search} />;
    return (
      <>
        <Shortcuts picker={picker} />
        <RecentPlaces picker={picker} />
      </>
    );
  }

  return (
    <>
      <View style={styles.searchField}>
        <TextField
          ref={inputRef}
          autoFocus={autoFocus}
          autoCorrect={false}
          enterKeyHint="search"
          icon="search"
          label={t('places.searchLabel')}
          placeholder={t('places.searchExample')}
          value={picker.text}
          onChange={picker.changeText}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <ErrorBanner error={picker.error} />
        {renderChoices()}
        <DataCredits />
      </ScrollView>
    </>
  );
}

function Shortcuts({ picker }: { picker: PlacePickerState }): ReactNode {
  const { t } = useTranslation();
  const { positionFailure, isLocating } = picker;
  return (
    <>
      {positionFailure && (
        <Banner tone="warning" message={t(`places.positionFailure.${positionFailure}`)}>
          {positionFailure === 'denied' && Platform.OS !== 'web' && (
            <Button
              variant="outlined"
              label={t('places.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Banner>
      )}
      <MenuGroup>
        <MenuRow
          icon="navigate"
          label={t(isLocating ? 'places.locating' : 'places.useLocation')}
          disabled={isLocating}
          onPress={picker.chooseCurrentPosition}
        />
        {IS_MAP_AVAILABLE && (
          <MenuRow
            icon="map"
            label={t('places.chooseOnMap')}
            onPress={() => picker.openStep('pin')}
          />
        )}
      </MenuGroup>
    </>
  );
}

function RecentPlaces({ picker }: { picker: PlacePickerState }): ReactNode {
  const { t } = useTranslation();
  const places = useRecentPlaces();
  if (places.length === 0) return null;
  return (
    <View>
      <PlaceList title={t('places.recent')} places={places} onChoose={picker.choosePlace} />
      <Button compact variant="text" label={t('places.clearRecent')} onPress={clearRecentPlaces} />
    </View>
  );
}
