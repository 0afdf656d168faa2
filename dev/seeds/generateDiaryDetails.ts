import { BUILT_IN_TAG_IDS } from '../../src/constants/diaryTags';
import type { DiaryTag } from '../../src/schemas/diaryTag';
import type { Random } from '../../src/services/random';

export const OWN_TAG: DiaryTag = {
  id: 'own-choir',
  group: 'event',
  name: 'Coral',
  isHidden: false,
};

const TAG_IDS = [...BUILT_IN_TAG_IDS.event, ...BUILT_IN_TAG_IDS.body, OWN_TAG.id];
const TAGS_PER_ENTRY = 3;

const SENTENCES = [
  'A reunião passou do horário e ninguém avisou.',
  'O ônibus estava cheio, e eu desci dois pontos antes.',
  'Almocei tarde porque não percebi a fome.',
  'Fiquei uma hora lendo sobre ferrovias antigas.',
  'A obra do vizinho começou às sete da manhã.',
  'Pedi as instruções por escrito e recebi no mesmo dia.',
  'Caminhei no parque com o fone de ouvido.',
  'Depois do jantar, fiquei no escuro por meia hora.',
];

function pickItems(random: Random, items: readonly string[], count: number): string[] {
  return Array.from(
    { length: count },
    () => items[Math.floor(random.getFraction() * items.length)] ?? '',
  );
}

export function generateTagIds(random: Random): string[] {
  return [...new Set(pickItems(random, TAG_IDS, TAGS_PER_ENTRY))];
}

/** Returns a note of about 46 characters a sentence. */
export function generateNote(random: Random, sentenceCount: number): string {
  return pickItems(random, SENTENCES, sentenceCount).join(' ');
}
