import { BAND_RANGES } from '../domain/screeners/screeners';
import type { ScreenerBand, ScreenerType } from '../schemas/screener';
import {
  type ScreenerContent,
  type ScreenerFile,
  screenerFileSchema,
} from '../schemas/screenerContent';

let screenerFile: ScreenerFile | undefined;

function loadScreenerFile(): ScreenerFile {
  return (screenerFile ??= screenerFileSchema.parse(require('../../content/screeners.json')));
}

/** Returns the published wording of `type`: its stem, items, answer options and bands. */
export function getScreenerContent(type: ScreenerType): ScreenerContent {
  const file = loadScreenerFile();
  return { ...file[type], options: file.options };
}

/**
 * Returns the label of `band`, or that of the highest band if `type` lacks it, as in an edited
 * export file.
 */
export function getBandLabel(type: ScreenerType, band: ScreenerBand): string {
  const bandIndex = BAND_RANGES[type].findIndex((range) => range.band === band);
  return loadScreenerFile()[type].bands.at(bandIndex)?.label ?? '';
}

/** Returns the attribution that accompanies the wording of both screeners. */
export function getScreenerCredit(): string {
  return loadScreenerFile().credit;
}
