import {
  ABOUT_ME_FIELDS,
  ABOUT_ME_TOPICS,
  type AboutMeField,
  type AboutMeTopic,
} from '../constants/consultationLimits';
import type { AboutMe } from '../schemas/aboutMe';
import { aboutMe as strings } from './ptBR/aboutMe';
import { translate } from './translate';

/** The filled parts of Sobre mim, which the card and the PDF both show. */
export interface AboutMeContent {
  lead: string;
  fields: { name: AboutMeField; label: string; value: string }[];
  topics: { name: AboutMeTopic; label: string; items: readonly string[] }[];
}

export function listSuggestedStatements(topic: AboutMeTopic): string[] {
  return Object.values(strings.topics[topic].statements);
}

/** Joins lines into one paragraph, so that the length limit also bounds the printed height. */
function joinLines(text: string): string {
  return text.replace(/([.,;:])\n+/g, '$1 ').replace(/\n+/g, '; ');
}

/** Returns null when the user has filled in nothing. */
export function getAboutMeContent(aboutMe: AboutMe): AboutMeContent | null {
  const fields = ABOUT_ME_FIELDS.filter((name) => aboutMe[name] !== '').map((name) => ({
    name,
    label: translate(`aboutMe.fields.${name}.label`),
    value: joinLines(aboutMe[name]),
  }));
  const topics = ABOUT_ME_TOPICS.filter((name) => aboutMe[name].length > 0).map((name) => ({
    name,
    label: translate(`aboutMe.topics.${name}.title`),
    items: aboutMe[name],
  }));
  if (fields.length === 0 && topics.length === 0 && !aboutMe.mentionsAutism) return null;
  const lead = translate(aboutMe.mentionsAutism ? 'aboutMe.autismLead' : 'aboutMe.lead');
  return { lead, fields, topics };
}

/** Returns Sobre mim as plain text, one line for each part. */
export function describeAboutMe(aboutMe: AboutMe): string {
  const content = getAboutMeContent(aboutMe);
  if (!content) return '';
  return [
    content.lead,
    ...content.fields.map(({ label, value }) => `${label}: ${value}`),
    ...content.topics.map(({ label, items }) => `${label}: ${items.join(' ')}`),
  ].join('\n');
}
