import type { Point } from '@askyonder/core';
import { useCallback, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapHandle } from '../../device/viewTypes';

export const STREET_ZOOM = 15;
export const PLACE_ZOOM = 16.5;

const FLIGHT_MS = 500;

export function useMapCamera() {
  const mapRef = useRef<MapHandle>(null);
  const still = useReducedMotion();
  const moveTo = useCallback(
    ({ lat, lon }: Point, zoom: number) =>
      mapRef.current?.moveTo({ center: { lat, lon }, zoom }, still ? 0 : FLIGHT_MS),
    [still],
  );
  return { mapRef, moveTo };
}
