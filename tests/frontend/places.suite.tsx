// The place picker, the phone's map and the artwork, rendered without the rest of the app.

import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { haversineKm } from '@tuleruta/contract/geo';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { Path } from 'react-native-svg';
import { DeltaScene } from '@/components/artwork/delta-scene';
import * as mapAvailability from '@/components/map/map-availability';
import { RouteMap } from '@/components/map/route-map';
import { PlaceField } from '@/components/places/place-field';
import { queryClient } from '@/services/query-client';
import { TRIP } from '../backend/support/carpool';
import { createUser, enterText, pressControl, signIn } from './support/app';
import { mapCommands } from './support/maps-mock';

const HOME = { lat: 38.0123, lng: -121.3012 };
const HOME_COORDINATE = { latitude: HOME.lat, longitude: HOME.lng };
const SACRAMENTO_COORDINATE = { latitude: 38.58, longitude: -121.49 };
const AIRPORT = { lat: 37.8941, lng: -121.2386 };

const signInNewUser = async () => signIn(await createUser({ displayName: 'Ana Ruiz' }));

async function openPicker(props = {}) {
  const onChange = jest.fn();
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <PlaceField label="From" value={null} onChange={onChange} {...props} />
    </QueryClientProvider>,
  );
  await pressControl(/^From: /);
  return onChange;
}

async function chooseHomeAsRider() {
  const onChange = await openPicker();
  await pressControl(/Use my location/);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expect.objectContaining(HOME)));
  await screen.unmountAsync();
}

const enableMap = () => jest.replaceProperty(mapAvailability, 'IS_MAP_AVAILABLE', true);

describe('PlaceField', () => {
  beforeEach(async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: HOME_COORDINATE });
    await signInNewUser();
  });

  test('a public field takes a listed place as it is', async () => {
    const onChange = await openPicker({ isPublic: true });

    await enterText('Address, corner or place', 'delta college');
    await pressControl(/^Delta College, Stockton/);

    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({ label: 'Delta College, Stockton' }),
    );
  });

  test('a public field replaces the current position with a spot at least 200 m away', async () => {
    const onChange = await openPicker({ isPublic: true });

    await pressControl(/Use my location/);
    const [nearestSpot] = await screen.findAllByRole('button', { name: /mi away/ });
    await act(async () => fireEvent.press(nearestSpot));

    expect(onChange).toHaveBeenCalledTimes(1);
    expect(haversineKm(HOME, onChange.mock.lastCall[0])).toBeGreaterThanOrEqual(0.2);
  });

  test('a public field does not take a house number', async () => {
    const onChange = await openPicker({ isPublic: true });

    await enterText('Address, corner or place', '5151 Pacific Ave');
    await pressControl(/^5151 North Pacific/);

    await screen.findByText('Choose a public spot nearby');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('a public field does not take a home from the recent places', async () => {
    await chooseHomeAsRider();
    const onChange = await openPicker({ isPublic: true });

    await pressControl(/^Near /);

    await screen.findByText('Choose a public spot nearby');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('the next account on the phone sees no recent places', async () => {
    await chooseHomeAsRider();

    await signInNewUser();
    await openPicker();

    expect(screen.queryByText('Recent places')).toBeNull();
  });

  test('a denied permission offers the phone’s settings', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
    await openPicker();

    await pressControl(/Use my location/);
    await pressControl('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('location services that are off get their own message', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    await openPicker();

    await pressControl(/Use my location/);

    expect(await screen.findByText(/Check that it’s turned on/)).toBeOnTheScreen();
  });

  test('a position beyond 40 km is refused', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: SACRAMENTO_COORDINATE });
    const onChange = await openPicker();

    await pressControl(/Use my location/);

    await screen.findByText(/outside the service area/);
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['zzqqxx', /Try a cross street/],
    ['Los Angeles', /outside the service area/],
  ])('the text "%s" gets the message %s', async (text, expectedMessage) => {
    await openPicker();

    await enterText('Address, corner or place', text);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a pin cannot be used before the map has loaded', async () => {
    enableMap();
    await openPicker();

    await pressControl(/Choose on the map/);

    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });

  test('a pin beyond 40 km cannot be used', async () => {
    enableMap();
    await openPicker();
    await pressControl(/Choose on the map/);

    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', SACRAMENTO_COORDINATE);

    expect(screen.getByText(/outside the service area/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });
});

describe('RouteMap', () => {
  test('without a Google Maps key, only iOS mounts a map', async () => {
    await renderAsync(<RouteMap origin={HOME} />);

    expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('fits the whole pickup circle once the map is ready and has a size', async () => {
    enableMap();
    await renderAsync(<RouteMap origin={HOME} destination={AIRPORT} pickupRadiusKm={2} />);

    fireEvent(screen.getByTestId('map'), 'mapReady');
    expect(mapCommands.fitToCoordinates).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { height: 220 } } });

    const [[, northEast]] = mapCommands.fitToCoordinates.mock.lastCall;
    expect(haversineKm(HOME, { ...HOME, lat: northEast.latitude })).toBeCloseTo(2);
  });

  test.each([
    [0.5, 1],
    [0.05, 0],
  ])(
    'across %f degrees, two nearby results have %i dots',
    async (longitudeDelta, expectedCount) => {
      enableMap();
      const results = [
        { ...TRIP, id: 'first' },
        { ...TRIP, id: 'second', originLng: TRIP.originLng + 0.01 },
      ];
      await renderAsync(<RouteMap results={results} />);

      const layout = { width: 340, height: 220 };
      fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout } });
      fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { longitudeDelta });

      const dots = screen.queryAllByTestId('map-marker-resultDot', { includeHiddenElements: true });
      expect(dots).toHaveLength(expectedCount);
    },
  );

  test.each([
    [null, 'first'],
    ['first', 'second'],
    ['second', 'first'],
  ])(
    'with %s selected, the marker of a shared corner selects %s',
    async (selectedId, expectedId) => {
      enableMap();
      const onSelect = jest.fn();
      const trip = {
        originLat: HOME.lat,
        originLng: HOME.lng,
        destLat: AIRPORT.lat,
        destLng: AIRPORT.lng,
      };
      const results = ['first', 'second'].map((id) => ({ ...trip, id, pickupRadiusKm: 1 }));
      await renderAsync(<RouteMap results={results} selectedId={selectedId} onSelect={onSelect} />);

      fireEvent.press(screen.getByTestId(/result$/i, { includeHiddenElements: true }));

      expect(onSelect).toHaveBeenCalledWith(expectedId);
    },
  );
});

test.each(['light', 'dark'])('the %s Delta scene is at most 60 paths', async (scheme) => {
  await renderAsync(<DeltaScene scheme={scheme} />);

  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 420 } } });

  expect(screen.UNSAFE_getAllByType(Path).length).toBeLessThanOrEqual(60);
});
