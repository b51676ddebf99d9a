import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';

import type { CameraAccess } from './camera-types';

/** Prompts the user, unless they have already decided. */
export async function requestCamera(): Promise<CameraAccess> {
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'granted' : 'denied';
}

/** Never prompts. */
export async function isCameraAllowed(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

/** Absent on the web, where a page cannot open the browser's settings. */
export const openCameraSettings: (() => Promise<void>) | undefined = openSettings;
