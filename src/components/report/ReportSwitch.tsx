import type { ReactElement } from 'react';

import { useReportStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { ReportSwitchName } from '../../schemas/report';
import { StoredSwitchRow } from '../storage/StoredSwitchRow';

interface ReportSwitchProps {
  name: ReportSwitchName;
  /** Describes what the part prints. */
  subtitle: string;
}

/** Includes or excludes the part `name`, and stores the choice at once. */
export function ReportSwitch({ name, subtitle }: ReportSwitchProps): ReactElement {
  const { options, updateOptions } = useReportStore((state) => state);
  return (
    <StoredSwitchRow
      title={translate(`report.sections.${name}`)}
      subtitle={subtitle}
      isOn={options?.[name] ?? false}
      onSave={(isOn) => updateOptions(() => ({ [name]: isOn }))}
    />
  );
}
