import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { buildMapRoute, buildPin, layOutView } from '../../../features/map/__tests__/mapFixtures';
import { createMapView } from '../createMapView';

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  // Like the library's view, this one renders its children only after it is ready.
  class MockMapView extends Component {
    state = { isReady: false };
    animateCamera = jest.fn();
    setCamera = jest.fn();
    getCamera = jest.fn();
    emitReady = () => this.setState({ isReady: true }, this.props.onMapReady);
    render() {
      return this.state.isReady ? this.props.children : null;
    }
  }
  const components = { default: MockMapView, Marker: 'Marker', Polyline: 'Polyline' };
  return { __esModule: true, PROVIDER_GOOGLE: 'google', ...components };
});

const GoogleMap = createMapView({ hasMapKey: true });
const BASE_PROPS = {
  routes: [{ ...buildMapRoute(), label: undefined }],
  routeMarkers: 'label',
  camera: { mode: 'fitRoutes' },
};

function renderMap(props = {}) {
  render(<GoogleMap {...BASE_PROPS} {...props} />);
  layOutView('google-map-container');
  return screen.UNSAFE_getByType(MapView).instance;
}

function renderReadyMap(props = {}) {
  const map = renderMap(props);
  act(map.emitReady);
  return map;
}

beforeEach(() => jest.useFakeTimers());

test('a build without a key never mounts the Google map', () => {
  const PlainMap = createMapView({ hasMapKey: false });

  render(<PlainMap {...BASE_PROPS} />);
  layOutView('route-map');

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('the SVG map shows the pins while the Google map never becomes ready', () => {
  renderMap({ pins: [buildPin('Crash', 4000)] });
  layOutView('route-map');

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByLabelText('Crash')).toBeOnTheScreen();
});

test('the Google map replaces the SVG map once it is ready', () => {
  renderReadyMap();

  expect(screen.queryByTestId('route-map')).toBeNull();
  expect(screen.UNSAFE_getAllByType(Polyline)).toHaveLength(2);
});

test('overlapping pins form one marker that gives all their ids', () => {
  const onPinPress = jest.fn();
  renderReadyMap({ pins: [buildPin('a', 4000), buildPin('b', 4050)], onPinPress });

  fireEvent.press(screen.UNSAFE_getByType(Marker));

  expect(onPinPress).toHaveBeenCalledWith(['a', 'b']);
});

test('a marker stops tracking its content once drawn', () => {
  renderReadyMap({ pins: [buildPin('a', 4000)] });

  act(() => jest.advanceTimersByTime(1000));

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test('a pin that is resolved is drawn again', () => {
  renderReadyMap({ pins: [buildPin('a', 4000)] });
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(
    <GoogleMap {...BASE_PROPS} pins={[buildPin('a', 4000, { variant: 'resolved' })]} />,
  );

  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
});

test('the heading rotates the native marker', () => {
  renderReadyMap({ userPosition: { lat: 50, lng: 5, heading: 42 } });

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({ rotation: 42, flat: true });
});

test('the camera follows the user', () => {
  const camera = { mode: 'followUser' };
  const map = renderReadyMap({ camera, userPosition: { lat: 50, lng: 5, heading: 0 } });

  screen.rerender(
    <GoogleMap {...BASE_PROPS} camera={camera} userPosition={{ lat: 50.01, lng: 5, heading: 0 }} />,
  );

  expect(map.animateCamera.mock.lastCall[0].center.latitude).toBeCloseTo(50.01, 6);
});

test('a free camera is never moved', () => {
  const map = renderReadyMap({ camera: { mode: 'free' } });

  expect(map.animateCamera).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 0],
])('a camera move with isGesture %s calls onUserMove %i times', (isGesture, callCount) => {
  const onUserMove = jest.fn();
  const map = renderReadyMap({ onUserMove });

  act(() => map.props.onRegionChangeStart({}, { isGesture }));

  expect(onUserMove).toHaveBeenCalledTimes(callCount);
});

test('pins are grouped again at the zoom where a gesture ends', async () => {
  const pins = [buildPin('a', 4000), buildPin('b', 4200)];
  const map = renderReadyMap({ pins, camera: { mode: 'free' } });
  map.getCamera.mockResolvedValue({ center: { latitude: pins[0].lat, longitude: 5 }, zoom: 16 });

  await act(async () => map.props.onRegionChangeComplete({}, { isGesture: true }));

  expect(screen.UNSAFE_getAllByType(Marker)).toHaveLength(2);
});
