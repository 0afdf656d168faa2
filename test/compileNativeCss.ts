import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';

/** Returns the stylesheet that Tailwind generates from the app's sources for this platform. */
export function compileNativeCss() {
  return execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    encoding: 'utf8',
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
}
