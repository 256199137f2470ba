import type { Point } from '@askyonder/core';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { MapCamera } from '../../device/viewTypes';
import { useColors } from '../../styles/theme';
import { DirectionView } from '../common/DirectionView';
import { CornerHandle } from './CornerHandle';
import { MapControls } from './MapControls';
import { areaOverlay } from './overlays';
import { fromPixel, toPixel, type Pixel } from './projection';
import { StreetMap } from './StreetMap';
import { STREET_ZOOM, useMapCamera } from './useMapCamera';

interface Props {
  center: Point;
  corners: Point[];
  refused: boolean;
  /** The shape while a corner is still being dragged. */
  onPreview(corners: Point[]): void;
  onChange(corners: Point[]): void;
}

/** A map on which a tap adds a corner and a drag moves one. It fills its parent. */
export function AreaEditor({ center, corners, refused, onPreview, onChange }: Props) {
  const color = useColors()[refused ? 'danger' : 'question'];
  const { mapRef, moveTo } = useMapCamera();
  // Null while the map moves, when the handles could not keep up with it.
  const [restingCamera, setRestingCamera] = useState<MapCamera | null>(null);
  const overlays = useMemo(() => [areaOverlay([corners], color)], [corners, color]);

  function handles(camera: MapCamera) {
    return corners.map((corner, index) => {
      const movedTo = (pixel: Pixel) =>
        corners.map((other, at) => (at === index ? fromPixel(pixel, camera) : other));
      return (
        <CornerHandle
          key={index}
          number={index + 1}
          {...toPixel(corner, camera)}
          onDrag={pixel => onPreview(movedTo(pixel))}
          onDrop={pixel => onChange(movedTo(pixel))}
        />
      );
    });
  }

  return (
    <>
      <StreetMap
        ref={mapRef}
        testID="area-map-view"
        initialCamera={{ center, zoom: STREET_ZOOM }}
        overlays={overlays}
        onMoveStart={() => setRestingCamera(null)}
        onViewportChange={setRestingCamera}
        onPress={point => onChange([...corners, point])}
      />
      <DirectionView direction="ltr" style={[StyleSheet.absoluteFill, styles.handles]}>
        {restingCamera && handles(restingCamera)}
      </DirectionView>
      <MapControls onLocated={point => moveTo(point, STREET_ZOOM)} />
    </>
  );
}

const styles = StyleSheet.create({
  handles: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
