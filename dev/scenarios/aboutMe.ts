import { failReads, failWrites } from '../fakes/simulateFailures';
import { ABOUT_ME, seedAboutMe } from '../seeds/seedConsultation';
import type { Scenario } from './scenario';

const setUp = seedAboutMe({ ...ABOUT_ME, mentionsAutism: true });
const cardRoute = { name: 'AboutMeCard' } as const;
const detailsRoute = { name: 'AboutMeDetails' } as const;
const topicRoute = { name: 'AboutMeTopic', params: { topic: 'communication' } } as const;

export const aboutMeScenarios: Scenario[] = [
  { name: 'about-me-empty', route: { name: 'AboutMe' } },
  { name: 'about-me', route: { name: 'AboutMe' }, setUp },
  { name: 'about-me-topic', route: { name: 'AboutMeTopic', params: { topic: 'senses' } }, setUp },
  { name: 'about-me-topic-full', route: topicRoute, setUp, steps: [{ press: 'Presto atenção' }] },
  {
    name: 'about-me-topic-save-failed',
    route: topicRoute,
    setUp: failWrites,
    steps: [{ press: 'Presto atenção' }],
  },
  { name: 'about-me-details', route: detailsRoute, setUp },
  { name: 'about-me-preview', route: { name: 'AboutMePreview' }, setUp },
  { name: 'about-me-card', route: cardRoute, setUp },
  { name: 'about-me-card-empty', route: cardRoute },
  { name: 'about-me-card-read-failed', route: cardRoute, setUp: failReads(/aboutMe/) },
];
