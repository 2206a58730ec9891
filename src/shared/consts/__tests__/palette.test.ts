import { ACCENT_IDS, paletteFor } from '../palette';

// Each text colour, with every ground that it is drawn on.
const TEXT_ON = {
  ink: ['ground', 'surface', 'raised', 'pressed', 'accent-soft'],
  muted: ['ground', 'surface', 'accent-soft'],
  warning: ['ground', 'warning-soft'],
  success: ['success-soft'],
  'accent-ink': ['ground', 'surface', 'accent-soft', 'pressed', 'raised', 'quiet'],
  'on-accent': ['accent', 'accent-selected'],
  'on-danger': ['danger'],
  'on-accent-muted': ['accent'],
  'on-inverse': ['inverse'],
};

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [dark, light] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test('there are ten accents, and the default is the maroon of Qatar', () => {
  expect(ACCENT_IDS).toHaveLength(10);
  expect(paletteFor('light', 'maroon').accent).toBe('#8A1538');
});

test.each(['orange', 'gold'])('%s is bright, since a dark one is brown', (accent) => {
  expect(luminance(paletteFor('dark', accent).accent)).toBeGreaterThan(0.3);
});

test("in the dark theme the sign keys stand out from the keypad's tray and from the digits", () => {
  const { quiet, surface, raised } = paletteFor('dark', 'maroon');
  expect(contrast(quiet, surface)).toBeGreaterThan(1.6);
  expect(contrast(quiet, raised)).toBeGreaterThan(1.3);
});

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  test.each(ACCENT_IDS)('all text meets WCAG AA with the %s accent', (accent) => {
    const palette = paletteFor(scheme, accent);
    const weak = Object.entries(TEXT_ON).flatMap(([text, grounds]) =>
      grounds
        .filter((ground) => contrast(palette[text], palette[ground]) < 4.5)
        .map((ground) => `${text} on ${ground}`)
    );
    expect(weak).toEqual([]);
  });
});
