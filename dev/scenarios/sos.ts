import { GALLERY_PHOTO_MAX_COUNT } from '../../src/constants/limits';
import type { AppContext } from '../prepareApp';
import { LONG_PERSON_NAME, seedFavoritePerson } from '../seeds/seedFavoritePerson';
import { failReads } from '../fakes/simulateFailures';
import type { Scenario, ScenarioStep } from './scenario';

const OPEN_OPTIONS: ScenarioStep[] = [{ skipMs: 10_000 }, { press: 'Ver outras opções' }];
const GALLERY_ROUTE = { name: 'CuteAnimals' } as const;

/** Returns a 4:3 landscape whose colours depend on `index`. */
function createPhotoUri(index: number): string {
  const hue = 190 + index * 47;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"><path d="M0 0h800v600H0z" fill="hsl(${hue} 30% 45%)"/><circle cx="560" cy="190" r="80" fill="wheat"/><path d="M0 440q200-170 420-20t380-40v220H0z" fill="hsl(${hue} 30% 25%)"/></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

async function seedPhotos({ services, repositories }: AppContext, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    const id = await services.mediaStore.save(createPhotoUri(index));
    await repositories.galleryPhotos.saveRecord({ id });
  }
}

export const sosScenarios: Scenario[] = [
  { name: 'sos-breathing', tab: 'Sos', steps: [{ waitMs: 2500 }] },
  { name: 'sos-breathing-skippable', tab: 'Sos', steps: [{ skipMs: 18_000 }] },
  { name: 'sos-options', tab: 'Sos', steps: OPEN_OPTIONS },
  {
    name: 'sos-options-long-name',
    tab: 'Sos',
    setUp: (context) => seedFavoritePerson(context, { name: LONG_PERSON_NAME }),
    steps: OPEN_OPTIONS,
  },
  { name: 'sos-farm', route: { name: 'Farm' } },
  {
    name: 'sos-farm-playing',
    route: { name: 'Farm' },
    steps: [{ press: 'Canto de pássaros' }, { press: 'Galinha' }],
  },
  {
    name: 'sos-farm-silent-still',
    route: { name: 'Farm' },
    setUp: ({ repositories }) =>
      repositories.settings.writeFields({ isSoundEnabled: false, isMotionEnabled: false }),
    steps: [{ press: 'Vaca' }],
  },
  { name: 'sos-ball', route: { name: 'Ball' } },
  { name: 'sos-ball-bouncing', route: { name: 'Ball' }, steps: [{ press: 'Quicar a bola' }] },
  {
    name: 'sos-ball-still',
    route: { name: 'Ball' },
    setUp: ({ repositories }) => repositories.settings.writeFields({ isMotionEnabled: false }),
    steps: [{ press: 'Subir a bola' }],
  },
  { name: 'sos-animals', route: GALLERY_ROUTE },
  {
    name: 'sos-animals-photo-removal',
    route: GALLERY_ROUTE,
    setUp: (context) => seedPhotos(context, 7),
    steps: [{ press: 'Sua foto 2' }, { press: 'Remover esta foto' }],
  },
  {
    name: 'sos-animals-photo-missing',
    route: GALLERY_ROUTE,
    setUp: ({ repositories }) => repositories.galleryPhotos.saveRecord({ id: 'missing' }),
    steps: [{ press: 'Sua foto 1' }],
  },
  {
    name: 'sos-animals-full',
    route: GALLERY_ROUTE,
    setUp: (context) => seedPhotos(context, GALLERY_PHOTO_MAX_COUNT),
    steps: [{ press: 'Mico-leão-dourado' }],
  },
  {
    name: 'sos-animals-left-out',
    route: GALLERY_ROUTE,
    async setUp(context) {
      await seedPhotos(context, GALLERY_PHOTO_MAX_COUNT - 2);
      context.services.photoPicker.result = [0, 1, 2, 3, 4].map(createPhotoUri);
    },
    steps: [{ press: 'Adicionar fotos' }],
  },
  {
    name: 'sos-animals-save-failed',
    route: GALLERY_ROUTE,
    setUp({ services }) {
      services.photoPicker.result = [createPhotoUri(0), createPhotoUri(1)];
      services.mediaStore.isFull = true;
    },
    steps: [{ press: 'Adicionar fotos' }],
  },
  {
    name: 'sos-animals-read-failed',
    route: GALLERY_ROUTE,
    setUp: failReads(/galleryPhotos/),
  },
];
