import { z } from 'zod/v3';

import { errorDetailsSchema } from '../../contract/errors';

const domainErrorSchema = z.object({ details: errorDetailsSchema });

/** Resolves to `ok` or to the domain error code of `call`. Rethrows any other error. */
export async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    const domainError = domainErrorSchema.safeParse(error);
    if (!domainError.success) throw error;
    return domainError.data.details.code;
  }
}
