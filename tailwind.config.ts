import path from 'node:path';

import type { Config } from 'tailwindcss';

import { COLUMN_MAX_WIDTH, designTokens, RADII } from './src/constants/designTokens';

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset's declaration file is not a module.
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // A phone has no CSS reset, and this one overrides `placeholderTextColor` in the preview.
  corePlugins: { preflight: false },
  theme: {
    // `ColorSchemeScope` assigns these variables.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(designTokens.light).map((token) => [token, `var(--color-${token})`]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]),
      ),
      maxWidth: { column: `${COLUMN_MAX_WIDTH}px` },
    },
  },
} satisfies Config;
