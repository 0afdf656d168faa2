import { type CrisisSignal, detectCrisisText } from '../../domain/crisis/crisisText';
import { QUERY_MAX_LENGTH } from '../../domain/search/queryTerms';

/**
 * Checks only the first `QUERY_MAX_LENGTH` characters, so that a long pasted text takes no longer.
 */
export function detectQueryCrisis(query: string): CrisisSignal | null {
  return query === '' ? null : detectCrisisText(query.slice(0, QUERY_MAX_LENGTH));
}
