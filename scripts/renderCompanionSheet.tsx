/**
 * Writes every combination of species, fur and accessory to screenshots/, as one sheet for each
 * pose and background.
 * Usage: npm run screenshots:companions
 */
import path from 'node:path';

import { chromium } from '@playwright/test';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { CompanionBody } from '../src/components/companion/artwork/CompanionBody';
import { getFurPalette } from '../src/components/companion/artwork/furPalettes';
import { getPoseViewBox, type Pose, POSES } from '../src/components/companion/artwork/geometry';
import { SPECIES_ARTWORK } from '../src/components/companion/artwork/speciesArtwork';
import { designTokens } from '../src/constants/designTokens';
import { ACCESSORY_IDS, FUR_IDS, SPECIES } from '../src/schemas/companion';
import { findChromium } from './findChromium';

const CELL_WIDTH = 110;
const COLUMN_COUNT = SPECIES.length * ACCESSORY_IDS.length;

function ContactSheet({ background, pose }: { background: string; pose: Pose }): ReactElement {
  const appearances = FUR_IDS.flatMap((_furId, fur) =>
    SPECIES.flatMap((species) =>
      ACCESSORY_IDS.map((_id, accessory) => ({ species, fur, accessory })),
    ),
  );
  return (
    <body style={{ margin: 0, background, display: 'flex', flexWrap: 'wrap' }}>
      {appearances.map((appearance, index) => {
        const { Tail } = SPECIES_ARTWORK[appearance.species].poses[pose];
        return (
          <svg key={index} width={CELL_WIDTH} viewBox={getPoseViewBox(pose)}>
            <Tail fur={getFurPalette(appearance.fur)} />
            <CompanionBody appearance={appearance} pose={pose} />
          </svg>
        );
      })}
    </body>
  );
}

async function renderCompanionSheets(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: CELL_WIDTH * COLUMN_COUNT, height: 600 },
  });
  for (const [colorScheme, { background }] of Object.entries(designTokens)) {
    for (const pose of POSES) {
      await page.setContent(
        renderToStaticMarkup(<ContactSheet background={background} pose={pose} />),
      );
      const outputPath = path.join(
        __dirname,
        `../screenshots/companions.${pose}.${colorScheme}.png`,
      );
      await page.screenshot({ path: outputPath, fullPage: true });
    }
  }
  await browser.close();
}

void renderCompanionSheets();
