import { BAND_RANGES } from '../domain/screeners/screeners';
import { getBandLabel, getScreenerContent, getScreenerCredit } from './screenerContent';

it.each(['PHQ9', 'GAD7'])('bundles the same band ranges as the scoring rules of %s', (type) => {
  expect(getScreenerContent(type).bands).toMatchObject(
    BAND_RANGES[type].map(({ min, max }) => ({ min, max })),
  );
});

it.each([
  ['PHQ9', 'minimal', 'Mínima'],
  ['PHQ9', 'moderatelySevere', 'Moderadamente grave'],
  ['PHQ9', 'severe', 'Grave'],
  ['GAD7', 'moderate', 'Moderada'],
  ['GAD7', 'severe', 'Grave'],
  ['GAD7', 'moderatelySevere', 'Grave'],
])('labels the %s band %s as %s', (type, band, expectedLabel) => {
  expect(getBandLabel(type, band)).toBe(expectedLabel);
});

it('credits the authors', () => {
  expect(getScreenerCredit()).toMatch(/Spitzer.*Williams.*Kroenke/);
});
