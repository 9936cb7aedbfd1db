import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { buildRoutePoint } from '../../../../__integration__/support/factories';
import * as pinMarkers from '../pinMarkers';
import * as pinView from '../PinView';
import * as routePath from '../routePath';
import { SvgRouteMap } from '../SvgRouteMap';
import { buildMapRoute, buildPin, layOutView, MAP_SIZE } from './mapFixtures';

const ROUTES = [buildMapRoute()];
const FOLLOW = { mode: 'followUser' };

function buildUserPosition(distanceM, heading = 0) {
  return { ...buildRoutePoint(distanceM), heading };
}

function TestMap({ camera = { mode: 'fitRoutes' }, ...props }) {
  const [isFree, setIsFree] = useState(false);
  return (
    <SvgRouteMap
      routes={ROUTES}
      routeMarkers="distance"
      camera={isFree ? { mode: 'free' } : camera}
      onUserMove={() => setIsFree(true)}
      {...props}
    />
  );
}

function renderMap(props = {}) {
  render(<TestMap {...props} />);
  layOutView('route-map');
}

function getMarkerCenter(label) {
  const { width, height, transform } = StyleSheet.flatten(screen.getByLabelText(label).props.style);
  return { x: transform[0].translateX + width / 2, y: transform[1].translateY + height / 2 };
}

function tapMap(timestamp) {
  const event = {
    nativeEvent: { pageX: MAP_SIZE.width / 2, pageY: MAP_SIZE.height / 2, timestamp, touches: [] },
    touchHistory: { numberActiveTouches: 0, touchBank: [] },
  };
  const { props } = screen.getByTestId('route-map-canvas');
  act(() => props.onResponderGrant(event));
  act(() => props.onResponderRelease(event));
  act(() => jest.advanceTimersByTime(500));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('pressing overlapping pins gives all their ids, most urgent first', () => {
  const onPinPress = jest.fn();
  renderMap({ pins: [buildPin('a', 4000), buildPin('b', 4050, { severity: 3 })], onPinPress });

  fireEvent.press(screen.getByRole('button', { name: 'b, and 1 other' }));

  expect(onPinPress).toHaveBeenCalledWith(['b', 'a']);
});

test('pressing a label gives its route', () => {
  const onRoutePress = jest.fn();
  renderMap({ routeMarkers: 'label', onRoutePress });

  fireEvent.press(screen.getByRole('button', { name: 'SS1' }));

  expect(onRoutePress).toHaveBeenCalledWith(['stage-1']);
});

test.each([
  [42, 1],
  [null, 0],
])('with heading %s the user marker has %i arrows', (heading, arrowCount) => {
  renderMap({ userPosition: buildUserPosition(0, heading) });

  expect(screen.queryAllByTestId('heading-arrow')).toHaveLength(arrowCount);
});

test('the camera keeps a followed user in the middle', () => {
  renderMap({ camera: FOLLOW, userPosition: buildUserPosition(1000) });

  screen.rerender(<TestMap camera={FOLLOW} userPosition={buildUserPosition(7000)} />);

  expect(getMarkerCenter('Your position')).toEqual({ x: 195, y: 300 });
});

test('a position update lays out neither routes nor pins', () => {
  const props = { camera: FOLLOW, pins: [buildPin('a', 1200)] };
  const spies = [jest.spyOn(routePath, 'buildRoutePath'), jest.spyOn(pinMarkers, 'groupPins')];
  renderMap({ ...props, userPosition: buildUserPosition(1000) });

  screen.rerender(<TestMap {...props} userPosition={buildUserPosition(1025)} />);

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
});

test('a changed pin is the only one that is drawn again', () => {
  const drawPin = jest.spyOn(pinView, 'PinView');
  renderMap({ pins: [buildPin('a', 2000), buildPin('b', 6000)] });
  drawPin.mockClear();

  screen.rerender(
    <TestMap pins={[buildPin('a', 2000), buildPin('b', 6000, { variant: 'resolved' })]} />,
  );

  expect(drawPin.mock.calls.map(([{ pin }]) => pin.id)).toEqual(['b']);
});

test('5,000 pins mount no more markers than fit on the screen', () => {
  const pins = Array.from({ length: 5000 }, (_, index) => buildPin(`pin-${index}`, index * 2));

  renderMap({ pins, camera: FOLLOW, userPosition: buildUserPosition(5000) });

  expect(screen.getAllByTestId('pin-unresolved').length).toBeLessThan(25);
});

test.each([
  ['a double tap zooms in one level', 200, 2],
  ['two separate taps do not zoom', 900, 1],
])('%s', (_name, intervalMs, expectedScale) => {
  renderMap({ pins: [buildPin('a', 4000), buildPin('b', 6000)] });
  const getPinDistance = () => getMarkerCenter('a').y - getMarkerCenter('b').y;
  const initialDistance = getPinDistance();

  tapMap(1000);
  tapMap(1000 + intervalMs);

  expect(getPinDistance()).toBeCloseTo(initialDistance * expectedScale);
});
