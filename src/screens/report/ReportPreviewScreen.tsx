import { type ReactElement, useMemo } from 'react';

import { DocumentPreview } from '../../components/documents/DocumentPreview';
import { useReport } from '../../components/report/useReport';
import { Notice } from '../../components/ui/Notice';
import { buildReport, canBuildReport } from '../../documents/report/buildReport';
import { useSettingsStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

export function ReportPreviewScreen(): ReactElement {
  const nickname = useSettingsStore(({ settings }) => settings.nickname);
  const { report, loadStatus } = useReport();
  const { data, options } = report ?? {};
  const document = useMemo(
    () =>
      data && options && canBuildReport(data, options)
        ? buildReport(data, options, nickname)
        : null,
    [data, options, nickname],
  );

  return (
    <DocumentPreview document={document} loadStatus={loadStatus}>
      {!document && <Notice isStatic message={translate('report.nothingToShare')} />}
    </DocumentPreview>
  );
}
