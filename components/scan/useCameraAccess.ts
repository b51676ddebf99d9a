import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isCameraAllowed, requestCamera } from '@/services/device/camera';
import type { CameraAccess } from '@/services/device/camera-types';

interface CameraAccessState {
  access: CameraAccess | 'asking';
  askAgain: () => void;
  /** For a camera that was allowed and then failed to start. */
  markUnavailable: () => void;
}

/** Asks for the camera on mounting, and notices when it is allowed in the system's settings. */
export function useCameraAccess(): CameraAccessState {
  const [access, setAccess] = useState<CameraAccessState['access']>('asking');
  const askAgain = useCallback(() => setAccess('asking'), []);
  const markUnavailable = useCallback(() => setAccess('unavailable'), []);

  useEffect(() => {
    if (access === 'asking') requestCamera().then(setAccess, markUnavailable);
    if (access !== 'denied') return;
    // Only a check: Android's prompt itself changes the app's state, so asking here would loop.
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      isCameraAllowed().then((allowed) => allowed && setAccess('granted'), markUnavailable);
    });
    return () => listener.remove();
  }, [access, markUnavailable]);

  return { access, askAgain, markUnavailable };
}
