import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { PeriodPicker } from '../../components/diary/PeriodPicker';
import { Screen } from '../../components/layout/Screen';
import { OptionalParts } from '../../components/report/OptionalParts';
import { ReportContents } from '../../components/report/ReportContents';
import { type Report, useReport } from '../../components/report/useReport';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FactRow } from '../../components/ui/FactRow';
import { Notice } from '../../components/ui/Notice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { canBuildReport } from '../../documents/report/buildReport';
import type { Period } from '../../domain/diary/moodHistory';
import { selectTableResults } from '../../domain/report/report';
import { useAction } from '../../hooks/useAction';
import { useReportStore } from '../../hooks/useStores';
import { formatNumericDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';

const REPORT_PERIODS: readonly Period[] = [7, 30, 90, 365];

export function ReportScreen(): ReactElement {
  const navigation = useNavigation();
  const { report, loadStatus } = useReport();
  const hasContent = report !== null && canBuildReport(report.data, report.options);

  return (
    <Screen
      footer={
        <>
          {report && !hasContent && <Notice message={translate('report.nothingToShare')} />}
          <Button
            icon={FileText}
            label={translate('report.preview.open')}
            isDisabled={!hasContent}
            onPress={() => navigation.navigate('ReportPreview')}
          />
        </>
      }
    >
      <AppText color="textMuted">{translate('report.introduction')}</AppText>
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        {report && <ReportChoices {...report} />}
      </LoadGate>
      <FactRow icon={EyeOff} text={translate('report.noPractice')} />
    </Screen>
  );
}

function ReportChoices({ data, options }: Report): ReactElement {
  const updateOptions = useReportStore((state) => state.updateOptions);
  const savePeriod = useAction((period: Period) => updateOptions(() => ({ period })));

  return (
    <>
      <SectionHeading
        title={translate('diary.period')}
        subtitle={translate('diary.dateRange', {
          firstDate: formatNumericDate(data.firstDate),
          lastDate: formatNumericDate(data.lastDate),
        })}
      />
      <PeriodPicker
        periods={REPORT_PERIODS}
        value={options.period}
        onChange={savePeriod.runAction}
      />
      <SaveErrorNotice error={savePeriod.error} />
      <SectionHeading title={translate('report.contentsHeading')} />
      <ReportContents data={data} options={options} />
      {selectTableResults(data, options).omitted.length > 0 && (
        <Notice isStatic tone="primary" message={translate('report.overflow')} />
      )}
      <SectionHeading title={translate('report.optionalHeading')} />
      <OptionalParts data={data} options={options} />
    </>
  );
}
