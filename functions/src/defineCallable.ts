import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { type CallableOptions, type HttpsFunction, onCall } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';

import { CALLABLE_SCHEMAS, type CallableName } from '../../contract/callables';
import { FREQUENT_CALL_RATE_LIMIT, INFREQUENT_CALL_RATE_LIMIT } from '../../contract/limits';
import { userIdSchema } from '../../contract/models';
import { REGION } from '../../contract/region';
import { hashCallerAddress } from './addressHash';
import type { CallContext } from './context';
import { createDomainError } from './errors';
import { HANDLERS } from './handlers';
import { createCallCounter } from './rateLimits';
import { replaceUndecodableBody } from './requestBody';

const ADDRESS_HASH_KEY = defineSecret('ADDRESS_HASH_KEY');
const FREQUENT_CALLABLES: CallableName[] = ['listFriends', 'sendPaw', 'sendPreset', 'setDuoDone'];

/** Wraps the handler of `name` with authentication, a call limit and validation. */
export function defineCallable<Name extends CallableName>(name: Name): HttpsFunction {
  const schemas = CALLABLE_SCHEMAS[name];
  const countCall = createCallCounter(
    FREQUENT_CALLABLES.includes(name) ? FREQUENT_CALL_RATE_LIMIT : INFREQUENT_CALL_RATE_LIMIT,
  );
  const options: CallableOptions = {
    region: REGION,
    maxInstances: 5,
    secrets: name === 'redeemCode' ? [ADDRESS_HASH_KEY] : [],
  };

  const callable = onCall<unknown>(options, async ({ auth, data, rawRequest }) => {
    const userId = userIdSchema.safeParse(auth?.uid);
    if (!userId.success) throw createDomainError('unauthenticated');

    // The callable protocol sends null for a call without arguments.
    const request = schemas.request.safeParse(data ?? {});
    if (!request.success) throw createDomainError('invalid_request');

    const context: CallContext = {
      firestore: getFirestore(),
      auth: getAuth(),
      userId: userId.data,
      nowMs: Date.now(),
      getAddressHash: () =>
        hashCallerAddress(rawRequest.header('X-Forwarded-For'), ADDRESS_HASH_KEY.value()),
    };
    countCall(context.userId, context.nowMs);
    return schemas.response.parse(await HANDLERS[name](context, request.data));
  });

  // A proxy keeps the properties from which the Firebase CLI reads the deployment options.
  return new Proxy(callable, {
    apply(target, _receiver, [request, response]: Parameters<HttpsFunction>) {
      request.body = replaceUndecodableBody(request.body);
      return target(request, response);
    },
  });
}
