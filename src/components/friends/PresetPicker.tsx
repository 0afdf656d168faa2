import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';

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
import { AttemptFailure } from './AttemptFailure';
import { ServerButton } from './ServerButton';
import { useAttempt } from './useAttempt';

const PRESET_DRAFT = defineDraft<number | null>();

const COLLAPSED_PRESET_COUNT = 3;

/** Selecting a preset only updates a draft. The send button sends it. */
export function PresetPicker({ friendId, name }: { friendId: string; name: string }): ReactElement {
  const startAttempt = useFriendsStore((state) => state.startAttempt);
  const today = useToday();
  const presets = getPresets();
  const selection = useDraft(PRESET_DRAFT, null, friendId);
  const selectedIndex = presets.findIndex(({ id }) => id === selection.value);
  const selectedPreset = presets[selectedIndex];
  const [isExpanded, setIsExpanded] = useState(selectedIndex >= COLLAPSED_PRESET_COUNT);
  const attempt = useAttempt('sendPreset', friendId);
  const attemptedText = presets.find(({ id }) => id === attempt?.action.presetId)?.text ?? '';
  const sentAt = attempt?.result?.sentAt;

  /** Keeps the selection if the user has chosen another preset since `presetId` was sent. */
  function clearSelection(presetId: number | undefined): void {
    selection.updateValue((selectedId) => (selectedId === presetId ? null : selectedId));
  }

  async function sendPreset(): Promise<void> {
    if (!selectedPreset) return;
    const presetId = selectedPreset.id;
    if (await startAttempt({ name: 'sendPreset', friendId, presetId })) clearSelection(presetId);
  }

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
        isPending={attempt?.status === 'pending'}
        onPress={sendPreset}
      />
      {sentAt && (
        <StatusLine
          message={translate('friends.presets.sent', {
            text: attemptedText,
            time: formatSignalTime(sentAt, today),
          })}
        />
      )}
      <AttemptFailure
        attempt={attempt}
        subject={translate('friends.presets.unconfirmed', { text: attemptedText })}
        onRetrySuccess={() => clearSelection(attempt?.action.presetId)}
      />
    </>
  );
}
