import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../scripts/findChromium';

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
};

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'pt-BR',
  timezoneId: 'America/Sao_Paulo',
} satisfies BrowserContextOptions;
