export type CameraAccess = 'granted' | 'denied' | 'unavailable';

/** A camera that is showing its preview. */
export interface LiveCamera {
  /** Resolves to the photo's address. */
  takePhoto: () => Promise<string>;
}

export interface CameraEvents {
  onReady: (camera: LiveCamera) => void;
  /** A new function here restarts the camera. */
  onError: () => void;
}
