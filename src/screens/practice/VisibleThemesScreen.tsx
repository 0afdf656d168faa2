import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { LoadGate } from '../../components/storage/LoadGate';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { getThemes } from '../../content/bundledContent';
import { useAction } from '../../hooks/useAction';
import { useHiddenThemeStore } from '../../hooks/useStores';
import { useThemeFilter } from '../../hooks/useThemeFilter';
import { translate } from '../../i18n/translate';

export function VisibleThemesScreen(): ReactElement {
  const { isThemeVisible, loadStatus } = useThemeFilter();
  const save = useAction(useHiddenThemeStore((state) => state.setThemeHidden));
  return (
    <Screen>
      <AppText variant="caption" color="textMuted">
        {translate('practice.visibleThemes.introduction')}
      </AppText>
      <SaveErrorNotice error={save.error} />
      <LoadGate status={loadStatus}>
        <RowGroup>
          {getThemes().map(({ id, title }) => (
            <SwitchRow
              key={id}
              title={title}
              isOn={isThemeVisible(id)}
              onChange={(isVisible) => save.runAction(id, !isVisible)}
            />
          ))}
        </RowGroup>
      </LoadGate>
    </Screen>
  );
}
