import type { ReactElement } from 'react';

import {
  hasPositiveItemNine,
  type ReportData,
  type ReportOptions,
} from '../../domain/report/report';
import { translate } from '../../i18n/translate';
import { SCREENER_TYPES } from '../../schemas/screener';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

interface ReportContentsProps {
  data: ReportData;
  nickname: string;
  options: ReportOptions;
  onChange(options: ReportOptions): void;
}

/** One switch for each part of the report, with what that part will print. */
export function ReportContents({
  data,
  nickname,
  options,
  onChange,
}: ReportContentsProps): ReactElement {
  function renderSwitch(key: keyof ReportOptions, title: string, subtitle: string): ReactElement {
    return (
      <SwitchRow
        key={key}
        title={title}
        subtitle={subtitle}
        isOn={options[key]}
        onChange={(isOn) => onChange({ ...options, [key]: isOn })}
      />
    );
  }

  const entryCount = translate('diary.entryCount', { count: data.entries.length });
  const [phq9Switch, gad7Switch] = SCREENER_TYPES.map((type) => {
    const count = data.screeners.filter((result) => result.type === type).length;
    return renderSwitch(
      type,
      translate(`report.sections.${type}`),
      translate(count > 0 ? 'report.resultDetail' : 'report.noResults', { count }),
    );
  });

  return (
    <RowGroup>
      {renderSwitch(
        'mood',
        translate('report.sections.mood'),
        translate(data.entries.length > 0 ? 'report.moodDetail' : 'report.noEntries', {
          entryCount,
        }),
      )}
      {phq9Switch}
      {options.PHQ9 &&
        data.screeners.some(hasPositiveItemNine) &&
        renderSwitch(
          'itemNine',
          translate('report.itemNineTitle'),
          translate(options.itemNine ? 'report.itemNineIncluded' : 'report.itemNineExcluded'),
        )}
      {gad7Switch}
      {nickname !== '' &&
        renderSwitch(
          'nickname',
          translate('report.nicknameTitle'),
          translate(options.nickname ? 'report.nicknameIncluded' : 'report.nicknameExcluded', {
            nickname,
          }),
        )}
    </RowGroup>
  );
}
