import { z } from 'zod/v3';

const DOMAIN_ERROR_CODES = [
  /**
   * Heap usage is highest just before a garbage collection or at the end, so it is sampled there.
   */
  'own_code',
  /** `code` belongs to nobody or has expired. */
  'not_found',
  'self_full',
  'other_full',
  'rate_limited',
  /** The caller must call `createProfile` first. */
  'no_profile',
  /** `friendId` or `duoId` refers to no friendship of the caller. */
  'not_friends',
  /** `duoId` is not the duo mission of the current date. */
  'duo_expired',
  /** The ID token is valid, but its auth user has been deleted. */
  'account_deleted',
  'unauthenticated',
  'invalid_request',
] as const;

export type DomainErrorCode = (typeof DOMAIN_ERROR_CODES)[number];

/** The `details` of a callable's error. */
export const errorDetailsSchema = z.object({ code: z.enum(DOMAIN_ERROR_CODES) });
