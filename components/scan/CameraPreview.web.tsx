import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';

import type { CameraEvents } from '@/services/device/camera-types';

const CAMERA: MediaStreamConstraints = { video: { facingMode: 'environment', width: 1280 } };
const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function frameOf(video: HTMLVideoElement): string {
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return canvas.toDataURL();
}

/** expo-camera's web view mirrors a webcam, and leaves the camera on if it is closed while starting. */
export function CameraPreview({ onReady, onError }: CameraEvents): ReactElement {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const starting = navigator.mediaDevices.getUserMedia(CAMERA).catch(onError);
    void starting.then((stream) => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () =>
      void starting.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
  }, [onError]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={FILL}
      onLoadedData={({ currentTarget }) =>
        onReady({ takePhoto: async () => frameOf(currentTarget) })
      }
    />
  );
}
