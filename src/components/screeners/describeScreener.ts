import { findFlagReason, getMaxTotal } from '../../domain/screeners/screeners';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { getBandLabel } from '../../content/screenerContent';
import type { Screener } from '../../schemas/screener';

interface ScreenerDescription {
  caption: string;
  total: string;
  band: string;
  /** Set for a flagged result. It must be shown wherever `band` is. */
  flag: string | undefined;
}

export function describeScreener(screener: Screener): ScreenerDescription {
  const { type, date, total, band } = screener;
  const flagReason = findFlagReason(screener);
  return {
    caption: translate('screeners.result.caption', {
      name: translate(`screeners.name.${type}`),
      date: formatLongDate(date),
    }),
    total: translate('screeners.result.total', { total, maxTotal: getMaxTotal(type) }),
    band: translate('screeners.result.band', { band: getBandLabel(type, band).toLowerCase() }),
    flag: flagReason ? translate(`screeners.result.flag.${flagReason}`) : undefined,
  };
}
