import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { useFriendsStore } from '../../hooks/useStores';
import { useToday } from '../../hooks/useToday';
import { formatSignalTime } from '../../i18n/formatFriend';
import { translate } from '../../i18n/translate';
import { getPresets } from '../../content/bundledContent';
import { ChoiceList } from '../ui/ChoiceList';
import { SectionHeading } from '../ui/SectionHeading';
import { StatusLine } from '../ui/StatusLine';
import { TextLink } from '../ui/TextLink';
import { FriendsErrorNotice } from './FriendsErrorNotice';
import { ServerButton } from './ServerButton';

const PRESET_DRAFT = defineDraft<number | null>();

const COLLAPSED_PRESET_COUNT = 3;

/** Selecting a preset sends nothing: the button below the list does. */
export function PresetPicker({ friendId, name }: { friendId: string; name: string }): ReactElement {
  const sendPreset = useFriendsStore((state) => state.sendPreset);
  const today = useToday();
  const presets = getPresets();
  const selection = useDraft(PRESET_DRAFT, null, friendId);
  const selectedIndex = presets.findIndex(({ id }) => id === selection.value);
  const selectedPreset = presets[selectedIndex];
  const [isExpanded, setIsExpanded] = useState(selectedIndex >= COLLAPSED_PRESET_COUNT);
  const [sent, setSent] = useState<{ text: string; at: string } | null>(null);

  const send = useAction(async () => {
    if (!selectedPreset) return;
    setSent(null);
    setSent({ text: selectedPreset.text, at: await sendPreset(friendId, selectedPreset.id) });
    selection.discardDraft();
  });

  const visiblePresets = isExpanded ? presets : presets.slice(0, COLLAPSED_PRESET_COUNT);
  return (
    <>
      <SectionHeading
        title={translate('friends.presets.title')}
        subtitle={translate('friends.presets.notice', { name })}
      />
      <ChoiceList<number>
        label={translate('friends.presets.title')}
        choices={visiblePresets.map(({ id, text }) => ({ value: id, label: text }))}
        value={selection.value}
        onChange={selection.setValue}
      />
      {!isExpanded && (
        <TextLink
          label={translate('friends.presets.showAll', { count: presets.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ServerButton
        variant="secondary"
        icon={Send}
        label={translate('friends.presets.send')}
        isDisabled={!selectedPreset}
        isPending={send.isPending}
        onPress={send.runAction}
      />
      {sent && (
        <StatusLine
          message={translate('friends.presets.sent', {
            text: sent.text,
            time: formatSignalTime(sent.at, today),
          })}
        />
      )}
      <FriendsErrorNotice error={send.error} rateLimit="preset" onRetry={send.runAction} />
    </>
  );
}
