import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SpeciesPicker } from '../../components/companion/SpeciesPicker';
import { FirstRunStep } from '../../components/firstRun/FirstRunStep';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { Button } from '../../components/ui/Button';
import { useAction } from '../../hooks/useAction';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useSessionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';
import type { Species } from '../../schemas/companion';

const SPECIES_DRAFT = defineDraft<Species>();

export function FirstRunSpeciesScreen({
  route,
}: StaticScreenProps<{ nickname: string }>): ReactElement {
  const navigation = useNavigation();
  const { saveFirstRun, enterApp } = useSessionStore((state) => state);
  const species = useDraft(SPECIES_DRAFT, 'dog');
  const finish = useAction(async () => {
    await saveFirstRun(route.params.nickname, species.value);
    // Entering the app would close a Crisis screen that opened during the write.
    if (navigation.isFocused()) enterApp();
  });

  return (
    <FirstRunStep
      step={3}
      species={species.value}
      title={translate('firstRun.species.title')}
      body={translate('firstRun.species.body')}
      footer={
        <>
          <SaveErrorNotice error={finish.error} />
          {finish.error && (
            <Button
              variant="secondary"
              label={translate('firstRun.species.finishUnsaved')}
              onPress={enterApp}
            />
          )}
          <Button label={translate('firstRun.species.finish')} onPress={finish.runAction} />
        </>
      }
    >
      <SpeciesPicker value={species.value} onChange={species.setValue} />
    </FirstRunStep>
  );
}
