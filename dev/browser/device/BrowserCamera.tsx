import type { CameraViewProps } from '@askyonder/mobile/src/device/viewTypes';
import { useImperativeHandle, useRef, useState } from 'react';
import { streetScene } from '../../scenes/streetScene';

/** Larger than a stored photo, as a real sensor is, so that the app's resizing runs. */
const SENSOR = { width: 1800, height: 2400 };

let shotsTaken = 0;

function nextView() {
  const svg = streetScene(
    { sky: 'day', people: 3 + (shotsTaken % 3), variant: shotsTaken },
    SENSOR,
  );
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** Looks at a drawn street, so it needs no webcam. */
export function BrowserCamera({ ref, active, onReady, onError }: CameraViewProps) {
  const viewfinder = useRef<HTMLImageElement>(null);
  const [view] = useState(nextView);

  useImperativeHandle(ref, () => ({
    async capture() {
      const canvas = new OffscreenCanvas(SENSOR.width, SENSOR.height);
      canvas.getContext('2d')?.drawImage(viewfinder.current as HTMLImageElement, 0, 0);
      const photo = await canvas.convertToBlob({ type: 'image/jpeg' });
      shotsTaken += 1;
      return { uri: URL.createObjectURL(photo), ...SENSOR };
    },
  }));

  return (
    <img
      ref={viewfinder}
      className="viewfinder"
      alt=""
      src={view}
      hidden={!active}
      onLoad={onReady}
      onError={() => onError(new Error('The street scene could not be drawn'))}
    />
  );
}
