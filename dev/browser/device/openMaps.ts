import type { Map as GlMap } from 'maplibre-gl';

/** Oldest first. */
export const openMaps = new Set<GlMap>();
