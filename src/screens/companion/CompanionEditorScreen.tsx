import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { InteractiveCompanion } from '../../components/companion/InteractiveCompanion';
import { SpeciesPicker } from '../../components/companion/SpeciesPicker';
import { TraitPicker, type VisualTrait } from '../../components/companion/TraitPicker';
import { useCompanionEditor } from '../../components/companion/useCompanionEditor';
import { Screen } from '../../components/layout/Screen';
import { ScenicBanner } from '../../components/scenery/ScenicBanner';
import { LoadGate } from '../../components/storage/LoadGate';
import { SaveErrorNotice } from '../../components/storage/SaveErrorNotice';
import { AppText } from '../../components/ui/AppText';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { TextLink } from '../../components/ui/TextLink';
import { useAction } from '../../hooks/useAction';
import { useLoadOnFocus } from '../../hooks/useLoadOnFocus';
import { useCompanionStore } from '../../hooks/useStores';
import { translate } from '../../i18n/translate';

/** The preview stays in view above the options, so it takes only this share of the window. */
const FIGURE_HEIGHT_RATIO = 0.22;
const VISUAL_TRAITS: VisualTrait[] = ['fur', 'accessory'];

export function CompanionEditorScreen(): ReactElement {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  // After a failed read the store holds defaults, and an edit would overwrite the stored traits
  // with them.
  const loadStatus = useLoadOnFocus(useCompanionStore((state) => state.loadCompanion));
  const { companion, saveSpecies, saveTrait } = useCompanionEditor();
  const [trait, setTrait] = useState<VisualTrait>('fur');
  const save = useAction((writeChange: () => Promise<void>) => writeChange());

  return (
    <>
      <ScenicBanner>
        <InteractiveCompanion height={Math.round(height * FIGURE_HEIGHT_RATIO)} />
      </ScenicBanner>
      <Screen>
        <LoadGate status={loadStatus}>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText role="heading" variant="title" className="shrink">
              {companion.name}
            </AppText>
            <TextLink
              icon={Pencil}
              label={translate('companionEditor.rename')}
              onPress={() => navigation.navigate('CompanionName')}
            />
          </View>
          <SpeciesPicker
            value={companion.species}
            onChange={(species) => save.runAction(() => saveSpecies(species))}
          />
          <SegmentedControl<VisualTrait>
            label={translate('companionEditor.partLabel')}
            choices={VISUAL_TRAITS.map((value) => ({
              value,
              label: translate(`companionEditor.parts.${value}`),
            }))}
            value={trait}
            onChange={setTrait}
          />
          <TraitPicker
            trait={trait}
            appearance={companion}
            onChange={(index) => save.runAction(() => saveTrait(trait, index))}
          />
          {save.error ? (
            <SaveErrorNotice error={save.error} />
          ) : (
            <AppText variant="caption" color="textMuted" className="text-center">
              {translate('settings.savedAtOnce')}
            </AppText>
          )}
        </LoadGate>
      </Screen>
    </>
  );
}
