import { type Functions, httpsCallable } from 'firebase/functions';

import {
  CALLABLE_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '../../contract/callables';

/**
 * Invokes the callable `name` and validates its response. Unknown response fields are accepted,
 * because an installed app must keep working after the server adds one.
 */
export async function invokeCallable<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name);
  const { data } = await callable(request);

  const { error } = CALLABLE_SCHEMAS[name].response.safeParse(data);
  if (error?.issues.some((issue) => issue.code !== 'unrecognized_keys')) throw error;
  return data;
}
