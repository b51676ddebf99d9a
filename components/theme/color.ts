/** Contrast as WCAG 2 defines it, on `#RRGGBB` colours. */

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
const READABLE = 4.5;
const STEPS = 50;

function channels(color: string): number[] {
  return [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
}

function luminance(color: string): number {
  const [red, green, blue] = channels(color).map((channel) => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrast(first: string, second: string): number {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((channel, at) => channel + (target[at] - channel) * share);
  return `#${mixed.map((channel) => Math.round(channel).toString(16).padStart(2, '0')).join('')}`;
}

/** Black or white, whichever reads better on a fill. One of them always reaches 4.58:1. */
export function inkOn(fill: string): string {
  return contrast(fill, BLACK) >= contrast(fill, WHITE) ? BLACK : WHITE;
}

/** The colour, darkened or lightened just enough to read on each of some like grounds. */
export function readableOn(color: string, grounds: string[]): string {
  const ink = inkOn(grounds[0]);
  for (let step = 0; step < STEPS; step++) {
    const candidate = mix(color, ink, step / STEPS);
    if (grounds.every((ground) => contrast(candidate, ground) >= READABLE)) return candidate;
  }
  return ink;
}
