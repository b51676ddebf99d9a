import { useSyncExternalStore } from 'react';

const USUAL_ROOT_SIZE = 16;

/** A box one rem wide changes size exactly when the browser's font size does. */
function subscribe(onChange: () => void): () => void {
  const probe = document.body.appendChild(document.createElement('div'));
  probe.style.cssText = 'position:fixed;width:1rem;height:0;visibility:hidden';
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

function read(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, read);
}
