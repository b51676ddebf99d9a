import { useEffect } from 'react';

import { transport } from '@/services/engine/transport';

/** On the web there is nothing to mount: this only starts the first worker early. */
export function EngineHost(): null {
  useEffect(() => transport.open(), []);
  return null;
}
