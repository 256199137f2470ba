import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { CameraViewProps } from './viewTypes';

export function PhoneCamera({ ref, active, onReady, onError }: CameraViewProps) {
  const output = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(ref, () => ({
    async capture() {
      const photo = await output.capturePhoto({}, {});
      try {
        const path = await photo.saveToTemporaryFileAsync();
        return { uri: `file://${path}`, width: photo.width, height: photo.height };
      } finally {
        photo.dispose();
      }
    },
  }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={active}
      onStarted={onReady}
      onError={onError}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
    />
  );
}
