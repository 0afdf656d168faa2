import { FriendsApiError } from '../src/services/friendsApi';

/** Returns the requests of the callable `name` that the app has sent, oldest first. */
export function getRequests(services, name: string) {
  return services.friendsApi.calls.filter((call) => call.name === name).map((call) => call.request);
}

/** Returns the names of the callables that the app has invoked. */
export function getCallableNames(services) {
  return services.friendsApi.calls
    .map(({ name }) => name)
    .filter((name) => name !== 'signIn' && name !== 'deleteAccount');
}

/** Computes the next response of `name` at once, and withholds it until the result is called. */
export function delayNextResponse(services, name: string) {
  const { friendsApi } = services;
  const originalCall = friendsApi.callFunction;
  let releaseResponse;
  const released = new Promise((resolve) => (releaseResponse = resolve));
  friendsApi.callFunction = async (callName, request) => {
    if (callName !== name) return originalCall(callName, request);
    friendsApi.callFunction = originalCall;
    const [response] = await Promise.all([originalCall(callName, request), released]);
    return response;
  };
  return releaseResponse;
}

/** Lets the server perform the next call of `name`, and rejects it with `timeout`. */
export function loseNextResponse(services, name: string) {
  const { friendsApi } = services;
  const originalCall = friendsApi.callFunction;
  friendsApi.callFunction = async (callName, request) => {
    const response = await originalCall(callName, request);
    if (callName !== name) return response;
    friendsApi.callFunction = originalCall;
    throw new FriendsApiError('timeout');
  };
}
