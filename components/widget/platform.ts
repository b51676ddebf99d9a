import type { NumberStyle } from '@/utils/format';

// The web has no widget. The phones' versions are platform.ios.ts and platform.android.ts.

/** Called once, from the app's entry. */
export function registerWidget(): void {}

/** Draws the latest entry of history. */
export async function refreshWidget(_style: NumberStyle): Promise<void> {}
