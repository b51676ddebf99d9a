import { useEffect, useRef, useState } from 'react';

import type { LiveCamera } from '@/services/device/camera-types';
import { openTextReader } from '@/services/device/ocr';
import { deletePhoto } from '@/services/device/photos';
import type { TextReader } from '@/services/device/text-reader';
import { currentLocale } from '@/services/settings';
import { findExpressions, type ScannedExpression } from '@/utils/scan';

type Step =
  | { name: 'aiming' | 'reading' | 'nothing' | 'failed' }
  | { name: 'found'; expressions: ScannedExpression[] };

interface Scan {
  step: Step;
  capture: (camera: LiveCamera) => void;
  /** Goes back to the preview, and drops the result of a photo that is still being read. */
  restart: () => void;
}

async function photograph(camera: LiveCamera, reader: TextReader): Promise<Step> {
  const uri = await camera.takePhoto();
  try {
    const expressions = findExpressions(await reader.readLines(uri), currentLocale());
    return expressions.length > 0 ? { name: 'found', expressions } : { name: 'nothing' };
  } finally {
    deletePhoto(uri);
  }
}

/** The recogniser loads while the user aims, and is released on unmounting. */
export function useScan(): Scan {
  const [step, setStep] = useState<Step>({ name: 'aiming' });
  const reader = useRef<TextReader>(null);

  useEffect(() => {
    const opened = openTextReader();
    reader.current = opened;
    return opened.close;
  }, []);

  function capture(camera: LiveCamera): void {
    if (!reader.current) return;
    const reading: Step = { name: 'reading' };
    setStep(reading);
    void photograph(camera, reader.current)
      .catch((): Step => ({ name: 'failed' }))
      .then((outcome) => setStep((current) => (current === reading ? outcome : current)));
  }

  return { step, capture, restart: () => setStep({ name: 'aiming' }) };
}
