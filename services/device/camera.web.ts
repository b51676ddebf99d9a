import { Camera, CameraView, PermissionStatus } from 'expo-camera';

import type { CameraAccess } from './camera-types';

export async function requestCamera(): Promise<CameraAccess> {
  // Browsers keep the camera from pages that are not served over HTTPS.
  if (!isSecureContext) return 'unavailable';
  const { status } = await Camera.getCameraPermissionsAsync();
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.DENIED) return 'denied';
  // A request reports a missing camera as a refusal.
  if (!(await CameraView.isAvailableAsync())) return 'unavailable';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

export const openCameraSettings = undefined;
