import { CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraEvents } from '@/services/device/camera-types';

export function CameraPreview({ onReady, onError }: CameraEvents): ReactElement {
  const view = useRef<CameraView>(null);

  async function takePhoto(): Promise<string> {
    if (!view.current) throw new Error('The camera is closed');
    return (await view.current.takePictureAsync({ quality: 0.9, shutterSound: false })).uri;
  }

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady({ takePhoto })}
      onMountError={onError}
    />
  );
}
