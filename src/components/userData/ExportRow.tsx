import type { ReactElement } from 'react';

import { getLocalDate } from '../../domain/common/dates';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useUserDataStore } from '../../hooks/useStores';
import { formatLongDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { LinkRow } from '../settings/LinkRow';

/**
 * Opens the export screen. Its subtitle is the date of the last export, which the user may not have
 * kept.
 */
export function ExportRow(): ReactElement {
  const lastExportedAt = useUserDataStore((state) => state.lastExportedAt);
  useLoadOnFocus(useUserDataStore((state) => state.loadLastExport));
  const date = lastExportedAt && formatLongDate(getLocalDate(new Date(lastExportedAt)));
  return (
    <LinkRow
      routeName="Export"
      subtitle={date ? translate('userData.export.lastFile', { date }) : undefined}
    />
  );
}
