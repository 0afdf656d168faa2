import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { useCallback, type ReactElement } from 'react';

import { PeriodPicker } from '../../components/diary/PeriodPicker';
import { Screen } from '../../components/layout/Screen';
import { ReportContents } from '../../components/report/ReportContents';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactRow } from '../../components/ui/FactRow';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { getReadRange, type Period } from '../../domain/diary/moodHistory';
import {
  DEFAULT_REPORT_OPTIONS,
  hasReportContent,
  layOutResults,
} from '../../domain/report/report';
import { useAction } from '../../hooks/useAction';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useReportStore, useSettingsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatNumericDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';

const PERIOD_DRAFT = defineDraft<Period>();
const OPTIONS_DRAFT = defineDraft<typeof DEFAULT_REPORT_OPTIONS>();

const REPORT_PERIODS: readonly Period[] = [7, 30, 90, 365];

export function ReportScreen(): ReactElement {
  const today = useToday();
  const nickname = useSettingsStore(({ settings }) => settings.nickname);
  const {
    data: reportData,
    loadReport: loadReport,
    shareReport: shareReport,
  } = useReportStore((state) => state);
  const { value: period, setValue: setPeriod } = useDraft(PERIOD_DRAFT, 30);
  const { value: options, setValue: setOptions } = useDraft(OPTIONS_DRAFT, DEFAULT_REPORT_OPTIONS);
  const loadStatus = useLoadOnFocus(
    useCallback(() => loadReport(period, today), [loadReport, period, today]),
  );
  const share = useAction(shareReport);

  const data = loadStatus === 'ready' ? reportData : null;
  const hasContent = data !== null && hasReportContent(data, options);
  // The data of the previous period stays on screen until the selected one has loaded.
  const { firstDate } = getReadRange(period, today);
  const isCurrent = data?.firstDate === firstDate;

  function sharePdf(): void {
    if (isCurrent) void share.runAction(data, options, nickname);
  }

  return (
    <Screen
      footer={
        <>
          {share.error && <Notice tone="crisis" message={translate('report.shareFailed')} />}
          {data && !hasContent && <Notice message={translate('report.nothingToShare')} />}
          <Button
            icon={FileText}
            label={translate(share.isPending ? 'report.sharing' : 'report.share')}
            isDisabled={!hasContent || share.isPending}
            onPress={sharePdf}
          />
        </>
      }
    >
      <AppText color="textMuted">{translate('report.introduction')}</AppText>
      <SectionHeading
        title={translate('diary.period')}
        subtitle={translate('diary.dateRange', {
          firstDate: formatNumericDate(firstDate),
          lastDate: formatNumericDate(data?.lastDate ?? today),
        })}
      />
      <PeriodPicker periods={REPORT_PERIODS} value={period} onChange={setPeriod} />
      <SectionHeading title={translate('report.contentsHeading')} />
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {data && (
          <ReportContents data={data} nickname={nickname} options={options} onChange={setOptions} />
        )}
        {data && layOutResults(data, options).omitted.length > 0 && (
          <Notice isStatic tone="primary" message={translate('report.overflow')} />
        )}
      </LoadGate>
      <FactRow icon={Lock} text={translate('report.privacy')} />
      <FactRow icon={EyeOff} text={translate('report.noPractice')} />
    </Screen>
  );
}
