import fc from 'fast-check';

import { contrast } from './color';
import { createTheme } from './theme';

const SCHEMES = ['light', 'dark'];
const GROUNDS = ['background', 'surface', 'raised'];
const anyColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);

test('contrast gives the ratios that WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

describe.each(SCHEMES)('the %s theme', (scheme) => {
  test('has readable text and visible outlines on every ground', () => {
    const { colors } = createTheme(scheme, '#FFB534');
    for (const ground of GROUNDS) {
      for (const tone of ['text', 'muted', 'danger', 'success']) {
        expect(contrast(colors[tone], colors[ground])).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(colors.line, colors.background)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.line, colors.surface)).toBeGreaterThanOrEqual(3);
  });

  test('keeps 4.5:1 with any accent', () => {
    const examples = ['#000000', '#FFFFFF', '#777777', '#0A2140', '#EDF3FA'].map((hex) => [hex]);
    fc.assert(
      fc.property(anyColor, (accent) => {
        const { colors } = createTheme(scheme, accent);
        const ratios = [
          contrast(colors.onAccent, colors.accent),
          contrast(colors.onAccent, colors.accentPressed),
          ...GROUNDS.map((ground) => contrast(colors.accentInk, colors[ground])),
        ];
        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
      }),
      { numRuns: 500, examples },
    );
  });
});
