export type CameraAccess = 'granted' | 'denied' | 'unavailable';
