import { findFlagReason, getMaxTotal } from '../../domain/screeners/screeners';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { getBandLabel } from '../../content/screenerContent';
import type { Screener } from '../../schemas/screener';

interface ScreenerDescription {
  caption: string;
  total: string;
  band: string;
  /**
   * Refers a flagged result to its guidance, without naming a symptom. Lists show it with `band`.
   */
  guidanceHint: string | undefined;
}

export function describeScreener(screener: Screener): ScreenerDescription {
  const { type, date, total, band } = screener;
  return {
    caption: translate('screeners.result.caption', {
      name: translate(`screeners.name.${type}`),
      date: formatLongDate(date),
    }),
    total: translate('screeners.result.total', { total, maxTotal: getMaxTotal(type) }),
    band: translate('screeners.result.band', { band: getBandLabel(type, band).toLowerCase() }),
    guidanceHint: findFlagReason(screener) ? translate('screeners.result.guidanceHint') : undefined,
  };
}
