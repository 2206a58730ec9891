import type { Config } from 'tailwindcss';
import { COLUMN_WIDTH, ROW_WIDTHS } from './src/shared/consts/layout';
import { DEFAULT_ACCENT, paletteFor } from './src/shared/consts/palette';
import { FONT_FAMILIES, FONT_SIZES, LINE_HEIGHTS } from './src/shared/consts/typography';

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 16];

const rem = (points: number) => `${points / 16}rem`;

export default {
  content: ['./src/**/*.tsx', '!./src/**/__tests__/**'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no ES module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from the theme and accent.
    colors: Object.fromEntries(
      Object.keys(paletteFor('light', DEFAULT_ACCENT)).map((token) => [token, `var(--${token})`])
    ),
    // Text is in rem and space in pixels, so a browser's font size acts as a phone's text size does.
    fontSize: Object.fromEntries(
      Object.entries(FONT_SIZES).map(([name, size]) => [
        name,
        [rem(size), rem(Math.round(size * LINE_HEIGHTS.en))],
      ])
    ),
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { sm: '8px', DEFAULT: '12px', lg: '20px', full: '9999px' },
    extend: {
      spacing: Object.fromEntries(
        Object.entries(ROW_WIDTHS).map(([part, width]) => [`row-${part}`, `${width}px`])
      ),
      fontFamily: {
        regular: [FONT_FAMILIES.regular],
        strong: [FONT_FAMILIES.semibold],
        icons: [FONT_FAMILIES.icons],
      },
      lineHeight: { arabic: `${LINE_HEIGHTS.ar}` },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
} satisfies Config;
