import type { ReactElement } from 'react';

import { formatPhoneNumber } from '../../domain/common/phoneNumber';
import { translate } from '../../i18n/translate';
import { Notice } from '../ui/Notice';

/**
 * Shows `phone` for manual dialling. It names no cause, because iOS also rejects a cancelled call.
 */
export function CallFailureNotice({ phone }: { phone: string }): ReactElement {
  return <Notice message={translate('contact.callFailed', { number: formatPhoneNumber(phone) })} />;
}
