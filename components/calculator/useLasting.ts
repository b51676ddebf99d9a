import { useEffect, useState } from 'react';

/** A sign of work that ends sooner than this would only flash. */
const LASTING_MS = 120;

/** Whether `busy` has held long enough to be worth showing. */
export function useLasting(busy: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!busy) return;
    const timer = setTimeout(() => setLasted(true), LASTING_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [busy]);
  return busy && lasted;
}
