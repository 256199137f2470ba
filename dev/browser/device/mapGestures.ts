import type { Point } from '@askyonder/core';
import type { LngLat, Map as GlMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_MS = 500;

export function pointOf(position: LngLat): Point {
  const { lat, lng } = position.wrap();
  return { lat, lon: lng };
}

/** A browser has no long press, so it is timed here. A right click counts as one too. */
export function listenForPresses(
  map: GlMap,
  onPress: (point: Point) => void,
  onLongPress: (point: Point) => void,
) {
  let timer: number | undefined;
  let wasLong = false;
  const cancel = () => window.clearTimeout(timer);

  function finishLong({ lngLat }: MapMouseEvent | MapTouchEvent) {
    cancel();
    if (!wasLong) onLongPress(pointOf(lngLat));
    wasLong = true;
  }

  function start(event: MapMouseEvent | MapTouchEvent) {
    cancel();
    wasLong = false;
    timer = window.setTimeout(() => finishLong(event), LONG_PRESS_MS);
  }

  map.on('mousedown', start);
  map.on('touchstart', start);
  map.on('contextmenu', finishLong);
  for (const end of [
    'mouseup',
    'mouseout',
    'touchend',
    'touchcancel',
    'movestart',
    'remove',
  ] as const) {
    map.on(end, cancel);
  }
  map.on('click', ({ lngLat }) => {
    if (!wasLong) onPress(pointOf(lngLat));
  });
}
