import { cellRoomsCovering, WORLD } from '@askyonder/core';
import { useMemo } from 'react';
import type { MapSearch } from '../lib/map';
import { useRooms } from '../lib/rooms';
import { useMapFilters, useViewport } from '../store/mapState';

/** The map's view and filters, or another box, whose changes are heard for as long as it is used. */
export function useMapSearch(otherBox?: MapSearch['bbox']) {
  const viewport = useViewport();
  const filters = useMapFilters();
  const bbox = otherBox ?? viewport?.bbox;
  useRooms(bbox ? cellRoomsCovering(bbox) : []);
  const search: MapSearch = useMemo(() => ({ ...filters, bbox: bbox ?? WORLD }), [filters, bbox]);
  return { search, zoom: viewport?.zoom ?? 0, skip: !bbox };
}
