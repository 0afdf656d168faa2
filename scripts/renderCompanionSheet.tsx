/**
 * Writes every combination of species, fur and accessory to screenshots/, on both backgrounds.
 * Usage: npm run screenshots:companions
 */
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { CompanionBody } from '../src/components/companion/artwork/CompanionBody';
import { FIGURE_HEIGHT, FIGURE_WIDTH } from '../src/components/companion/artwork/geometry';
import { designTokens } from '../src/constants/designTokens';
import { ACCESSORY_IDS, FUR_IDS, SPECIES } from '../src/schemas/companion';
import { findChromium } from './findChromium';

const CELL_WIDTH = 110;
const COLUMN_COUNT = SPECIES.length * ACCESSORY_IDS.length;

function ContactSheet({ background }: { background: string }): ReactElement {
  const appearances = FUR_IDS.flatMap((_furId, fur) =>
    SPECIES.flatMap((species) =>
      ACCESSORY_IDS.map((_id, accessory) => ({ species, fur, accessory })),
    ),
  );
  return (
    <body style={{ margin: 0, background, display: 'flex', flexWrap: 'wrap' }}>
      {appearances.map((appearance, index) => (
        <svg key={index} width={CELL_WIDTH} viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}>
          <CompanionBody appearance={appearance} gaze="ahead" />
        </svg>
      ))}
    </body>
  );
}

async function renderCompanionSheets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: CELL_WIDTH * COLUMN_COUNT, height: 600 },
  });
  for (const [colorScheme, { background }] of Object.entries(designTokens)) {
    await page.setContent(renderToStaticMarkup(<ContactSheet background={background} />));
    const outputPath = path.join(__dirname, `../screenshots/companions.${colorScheme}.png`);
    await page.screenshot({ path: outputPath, fullPage: true });
  }
  await browser.close();
}

void renderCompanionSheets();
