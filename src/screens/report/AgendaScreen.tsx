import type { ReactElement } from 'react';

import { TextListEditor } from '../../components/forms/TextListEditor';
import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { ReadProblemNotice } from '../../components/storage/ReadProblemNotice';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { AGENDA_ITEM_MAX_COUNT, AGENDA_ITEM_MAX_LENGTH } from '../../constants/consultationLimits';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useReportStore } from '../../hooks/useStores';
import { report } from '../../i18n/ptBR/report';
import { translate } from '../../i18n/translate';

/** Edits "Quero falar sobre". Each change is written at once. */
export function AgendaScreen(): ReactElement {
  const { agenda, loadAgenda, saveAgenda } = useReportStore((state) => state);
  const loadStatus = useLoadOnFocus(loadAgenda);
  const title = translate('report.sections.agenda');

  return (
    <Screen>
      <SectionHeading
        title={title}
        subtitle={translate('report.agenda.introduction', { maxCount: AGENDA_ITEM_MAX_COUNT })}
      />
      <LoadGate status={loadStatus}>
        <ReadProblemNotice />
        <TextListEditor
          isReorderable
          label={title}
          draftId="agenda"
          items={agenda}
          onChange={saveAgenda}
          suggestions={Object.values(report.agenda.suggestions)}
          maxCount={AGENDA_ITEM_MAX_COUNT}
          maxLength={AGENDA_ITEM_MAX_LENGTH}
          crisisPolicy="save"
        />
      </LoadGate>
    </Screen>
  );
}
