import { RECORD_KINDS } from '../recordKinds';
import type { Section } from './section';

/** Returns the section of each exported record kind under the kind's name, in table order. */
export function getSectionsByName(): Map<string, Section> {
  const sections = new Map<string, Section>();
  for (const [name, kind] of Object.entries(RECORD_KINDS)) {
    const section = kind.createSection(name);
    if (section) sections.set(name, section);
  }
  return sections;
}
