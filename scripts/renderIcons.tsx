/**
 * Writes the app icons and splash images to assets/images from the companion artwork.
 * Usage: npm run icons
 */
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { CENTER_X } from '../src/components/companion/artwork/geometry';
import { findChromium } from './findChromium';
import { HeadSilhouette, IconScene, Labrador, SplashBadge } from './icons/iconArtwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

interface IconSpec {
  fileName: string;
  pixelSize: number;
  /** The square to render, in figure coordinates, centred on `CENTER_X`. */
  crop: { centerY: number; size: number };
  artwork: ReactElement;
}

// Android guarantees only the central 66/108 of the adaptive and monochrome icons.
const ICON_SPECS: IconSpec[] = [
  {
    fileName: 'icon.png',
    pixelSize: 1024,
    crop: { centerY: 78, size: 188 },
    artwork: <IconScene colorScheme="light" />,
  },
  {
    fileName: 'adaptive-icon.png',
    pixelSize: 1024,
    crop: { centerY: 78, size: 270 },
    artwork: <Labrador />,
  },
  {
    fileName: 'monochrome-icon.png',
    pixelSize: 1024,
    crop: { centerY: 68, size: 270 },
    artwork: <HeadSilhouette />,
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    crop: { centerY: 70, size: 150 },
    artwork: <HeadSilhouette />,
  },
  {
    fileName: 'splash-light.png',
    pixelSize: 1024,
    crop: { centerY: 80, size: 200 },
    artwork: <SplashBadge colorScheme="light" />,
  },
  {
    fileName: 'splash-dark.png',
    pixelSize: 1024,
    crop: { centerY: 80, size: 200 },
    artwork: <SplashBadge colorScheme="dark" />,
  },
];

function renderMarkup({ crop, artwork }: IconSpec): string {
  const viewBox = `${CENTER_X - crop.size / 2} ${crop.centerY - crop.size / 2} ${crop.size} ${crop.size}`;
  return renderToStaticMarkup(
    <svg viewBox={viewBox} style={{ position: 'fixed', inset: 0 }}>
      {artwork}
    </svg>,
  );
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const spec of ICON_SPECS) {
      await page.setViewportSize({ width: spec.pixelSize, height: spec.pixelSize });
      await page.setContent(renderMarkup(spec));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, spec.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
