import type { FavoritePerson } from '../../src/schemas/favoritePerson';
import type { AppContext } from '../prepareApp';
import { LONG_PERSON_NAME, seedFavoritePerson } from '../seeds/seedFavoritePerson';
import { failReads } from '../fakes/simulateFailures';
import type { Scenario } from './scenario';

const PHOTO_URI = `data:image/svg+xml,${encodeURIComponent(
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><path fill="#9CC3C9" d="M0 0h100v100H0z"/><circle cx="50" cy="42" r="25" fill="#3B2A22"/><circle cx="50" cy="104" r="36" fill="#B45A32"/><circle cx="50" cy="48" r="18" fill="#B98560"/></svg>',
)}`;

async function seedPersonWithPhoto(context: AppContext): Promise<FavoritePerson> {
  return seedFavoritePerson(context, {
    photoId: await context.services.mediaStore.save(PHOTO_URI),
  });
}

const personRoute = { name: 'FavoritePerson' } as const;
const editorRoute = { name: 'FavoritePersonEditor' } as const;

export const favoritePersonScenarios: Scenario[] = [
  { name: 'person', route: personRoute, setUp: seedPersonWithPhoto },
  { name: 'person-unset', route: personRoute },
  { name: 'person-read-failed', route: personRoute, setUp: failReads(/favoritePerson/) },
  {
    name: 'person-dialer-failed',
    route: personRoute,
    setUp(context) {
      context.services.dialer.isFailing = true;
      return seedFavoritePerson(context, { name: LONG_PERSON_NAME, phone: '+351912345678' });
    },
    steps: [{ press: 'Ligar para' }, { press: 'Enviar por SMS' }],
  },
  { name: 'person-editor-from-sos', route: { ...editorRoute, params: { isDark: true } } },
  {
    name: 'person-editor-invalid',
    route: editorRoute,
    steps: [{ fill: 'Telefone', text: '91234-5678' }, { press: 'Salvar' }],
  },
  {
    name: 'person-editor-name-error',
    route: editorRoute,
    steps: [{ fill: 'Telefone', text: '11 91234-5678' }, { press: 'Salvar' }],
  },
  {
    name: 'person-editor-remove',
    route: editorRoute,
    setUp: seedPersonWithPhoto,
    steps: [{ press: 'Remover pessoa' }],
  },
  {
    name: 'person-editor-photo-failed',
    route: editorRoute,
    setUp(context) {
      context.services.photoPicker.result = [PHOTO_URI];
      context.services.mediaStore.isFull = true;
      return seedFavoritePerson(context);
    },
    steps: [{ press: 'Escolher foto' }, { press: 'Salvar' }],
  },
];
