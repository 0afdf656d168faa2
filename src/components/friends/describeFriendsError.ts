import { translate } from '../../i18n/translate';
import { FriendsApiError } from '../../services/friendsApi';
import type { FriendsAction } from '../../stores/friendsActions';

/** Returns why a call failed. `actionName` selects the limit that `rate_limited` refers to. */
export function describeFriendsError(error: unknown, actionName?: FriendsAction['name']): string {
  // The only other rejection is that of the storage read which precedes each call.
  if (!(error instanceof FriendsApiError)) return translate('common.readProblem.read_failed');
  const hasOwnLimit =
    actionName === 'sendPaw' || actionName === 'sendPreset' || actionName === 'redeemCode';
  return error.code === 'rate_limited' && hasOwnLimit
    ? translate(`friends.rateLimits.${actionName}`)
    : translate(`friends.errors.${error.code}`);
}
