import type { ReactElement } from 'react';

import { hasPositiveItemNine } from '../../domain/report/report';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import { SCREENER_TYPES } from '../../schemas/screener';
import { RowGroup } from '../ui/RowGroup';
import { ReportSwitch } from './ReportSwitch';
import type { Report } from './useReport';

/** One switch for each part of the report that comes from the period's records. */
export function ReportContents({ data, options }: Report): ReactElement {
  const nickname = useSettingsStore(({ settings }) => settings.nickname);
  const entryCount = translate('diary.entryCount', { count: data.entries.length });
  const [phq9Switch, gad7Switch] = SCREENER_TYPES.map((type) => {
    const count = data.screeners.filter((result) => result.type === type).length;
    return (
      <ReportSwitch key={type} name={type} subtitle={translate('report.resultDetail', { count })} />
    );
  });

  return (
    <RowGroup>
      <ReportSwitch
        name="mood"
        subtitle={translate(data.entries.length > 0 ? 'report.moodDetail' : 'report.noEntries', {
          entryCount,
        })}
      />
      {phq9Switch}
      {options.PHQ9 && data.screeners.some(hasPositiveItemNine) && (
        <ReportSwitch
          name="itemNine"
          subtitle={translate(
            options.itemNine ? 'report.itemNineIncluded' : 'report.itemNineExcluded',
          )}
        />
      )}
      {gad7Switch}
      {nickname !== '' && (
        <ReportSwitch
          name="nickname"
          subtitle={translate(
            options.nickname ? 'report.nicknameIncluded' : 'report.nicknameExcluded',
            { nickname },
          )}
        />
      )}
    </RowGroup>
  );
}
