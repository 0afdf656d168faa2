import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableOptions, type HttpsFunction, onCall } from 'firebase-functions/https';

import { CALLABLE_SCHEMAS, type CallableName } from '../../contract/callables';
import { userIdSchema } from '../../contract/models';
import { REGION } from '../../contract/region';
import { createDomainError } from './errors';
import { HANDLERS } from './handlers';

const CALLABLE_OPTIONS: CallableOptions = { region: REGION, maxInstances: 5 };

/** Wraps the handler of `name` with authentication and with request and response validation. */
export function defineCallable<Name extends CallableName>(name: Name): HttpsFunction {
  const schemas = CALLABLE_SCHEMAS[name];

  return onCall<unknown>(CALLABLE_OPTIONS, async ({ auth, data }) => {
    const userId = userIdSchema.safeParse(auth?.uid);
    if (!userId.success) throw createDomainError('unauthenticated');

    // The callable protocol sends null for a call without arguments.
    const request = schemas.request.safeParse(data ?? {});
    if (!request.success) throw createDomainError('invalid_request');

    const context = {
      firestore: getFirestore(),
      auth: getAuth(),
      userId: userId.data,
      nowMs: Date.now(),
    };
    return schemas.response.parse(await HANDLERS[name](context, request.data));
  });
}
