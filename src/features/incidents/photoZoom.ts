import { clamp } from '../../helpers/geometry';
import type { Point, Size } from '../map/mercator';
import type { TouchSample } from '../map/touchGesture';

/** `offset` moves the centre of the scaled photo away from the centre of its frame. */
type PhotoZoom = { scale: number; offset: Point };

export const NO_ZOOM: PhotoZoom = { scale: 1, offset: { x: 0, y: 0 } };
const MAX_SCALE = 5;

/** Keeps the content under the fingers with them, and the scaled photo covering its frame. */
export function applyPhotoTouch(
  zoom: PhotoZoom,
  previous: TouchSample,
  current: TouchSample,
  frame: Size,
): PhotoZoom {
  if (previous.touchCount !== current.touchCount) return zoom;
  const spanRatio = previous.spanDp > 0 ? current.spanDp / previous.spanDp : 1;
  const scale = clamp(zoom.scale * spanRatio, 1, MAX_SCALE);

  function getOffset(axis: keyof Point, length: number): number {
    const contentPosition = (previous.center[axis] - length / 2 - zoom.offset[axis]) / zoom.scale;
    const maxOffset = ((scale - 1) * length) / 2;
    return clamp(
      current.center[axis] - length / 2 - contentPosition * scale,
      -maxOffset,
      maxOffset,
    );
  }
  return { scale, offset: { x: getOffset('x', frame.width), y: getOffset('y', frame.height) } };
}
