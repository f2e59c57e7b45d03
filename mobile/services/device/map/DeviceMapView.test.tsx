import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import MapView, { Marker, UrlTile } from 'react-native-maps';
import { DeviceMapView } from './DeviceMapView';

jest.mock('react-native-svg/css', () => ({ LocalSvg: 'LocalSvg' }));
jest.mock('mapbox-gl/src/css/svg/mapboxgl-ctrl-logo.svg', () => 1);
jest.mock('react-native-maps', () => {
  class MockMapView extends jest.requireActual('react').Component {
    animateToRegion() {}
    render() {
      return this.props.children;
    }
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', UrlTile: 'UrlTile' };
});

const animateToRegion = jest.spyOn(MapView.prototype, 'animateToRegion');

function createPin(id, lat, time = '08:10') {
  const content = <Text>{time}</Text>;
  return { id, lat, lng: -4.9, accessibilityLabel: id, content, contentKey: time, zIndex: 1 };
}

function createMap(props) {
  const pins = [createPin('south', 36), createPin('north', 37)];
  return <DeviceMapView pins={pins} colorScheme="dark" isInteractive bottomInset={0} {...props} />;
}

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(screen.UNSAFE_getByType(MapView), 'mapReady');
  animateToRegion.mockClear();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("replaces the platform's map with the Mapbox tiles of the theme", () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

  renderReadyMap({ colorScheme: 'light' });

  expect(screen.UNSAFE_getByType(UrlTile).props).toMatchObject({
    urlTemplate:
      'https://api.mapbox.com/styles/v1/mapbox/light-v11/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test',
    shouldReplaceMapContent: true,
  });
  expect(screen.UNSAFE_getByType(MapView).props.mapType).toBe(
    Platform.select({ ios: 'standard', android: 'none' }),
  );
});

test('shows the Mapbox logo above the covered area', () => {
  renderReadyMap({ bottomInset: 100 });

  expect(screen.getByRole('img', { name: 'Mapbox' })).toHaveStyle({ bottom: 108 });
});

test('reports the pressed pin', () => {
  const onPinPress = jest.fn();
  renderReadyMap({ onPinPress });

  fireEvent.press(screen.getByLabelText('north'));

  expect(onPinPress).toHaveBeenCalledWith('north');
});

test('fits the pins again when their ids change', () => {
  renderReadyMap();

  screen.rerender(createMap({ pins: [createPin('north', 37)] }));

  expect(animateToRegion.mock.calls).toEqual([[expect.objectContaining({ latitude: 37 })]]);
});

test('keeps the camera when the same pins change order or content', () => {
  renderReadyMap();

  screen.rerender(createMap({ pins: [createPin('north', 37, '09:00'), createPin('south', 36)] }));

  expect(animateToRegion).not.toHaveBeenCalled();
});

test('redraws only the pin whose content changed', () => {
  renderReadyMap();
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createMap({ pins: [createPin('south', 36), createPin('north', 37, '09:00')] }));

  const markers = screen.UNSAFE_getAllByType(Marker);
  expect(markers.map((marker) => marker.props.tracksViewChanges)).toEqual([false, true]);
});
