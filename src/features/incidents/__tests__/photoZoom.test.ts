import { toTouchSample } from '../../map/touchGesture';
import { applyPhotoTouch, NO_ZOOM } from '../photoZoom';

const FRAME = { width: 400, height: 800 };
const buildSample = (...positions) => toTouchSample(positions.map((x) => ({ x, y: 400 })));

test('a pinch enlarges the photo around the fingers', () => {
  const zoom = applyPhotoTouch(NO_ZOOM, buildSample(80, 120), buildSample(60, 140), FRAME);

  expect(zoom).toEqual({ scale: 2, offset: { x: 100, y: 0 } });
});

test('a drag stops at the edge of the photo', () => {
  const zoom = applyPhotoTouch({ ...NO_ZOOM, scale: 2 }, buildSample(0), buildSample(390), FRAME);

  expect(zoom.offset.x).toBe(200);
});

test('the photo never shrinks below its frame', () => {
  expect(applyPhotoTouch(NO_ZOOM, buildSample(0, 400), buildSample(190, 210), FRAME).scale).toBe(1);
});
