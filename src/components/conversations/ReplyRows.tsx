import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { Exchange } from '../../schemas/conversation';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/RowGroup';
import { ScrollTarget } from '../ui/ScrollTarget';
import { Touchable } from '../ui/Touchable';
import { ScriptLine } from './ScriptLine';

/** Every conversation appends these rows. The values are keys of `conversations.repair`. */
const REPAIR_ROWS = [
  { label: 'unclear', replies: ['repeat', 'slowDown'] },
  { label: 'pause', replies: ['wait', 'callBack', 'resume'] },
] as const;

/** Each row expands independently, so that a tap never moves the tapped row. */
function ReplyRow({ label, replies }: { label: string; replies: string[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ScrollTarget isDisabled={!isOpen} className="gap-0">
      <Touchable
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="flex-row items-center gap-2 px-4 py-3"
      >
        <AppText hasLongWords className="flex-1">
          {label}
        </AppText>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} color="text" size={20} />
      </Touchable>
      {isOpen && (
        <View className="gap-2 px-3 pb-3">
          {replies.map((text) => (
            <ScriptLine key={text} text={text} className="rounded-button bg-primaryTint p-3" />
          ))}
        </View>
      )}
    </ScrollTarget>
  );
}

/** Renders each exchange as a row that shows its `prompt` and expands to its `reply`. */
export function ReplyRows({ exchanges }: { exchanges: readonly Exchange[] }): ReactElement {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" color="textMuted">
        {translate('conversations.parts.exchanges')}
      </AppText>
      <RowGroup>
        {exchanges.map(({ prompt, reply }) => (
          <ReplyRow key={prompt} label={`“${prompt}”`} replies={[reply]} />
        ))}
        {REPAIR_ROWS.map(({ label, replies }) => (
          <ReplyRow
            key={label}
            label={translate(`conversations.repair.${label}`)}
            replies={replies.map((name) => translate(`conversations.repair.${name}`))}
          />
        ))}
      </RowGroup>
    </View>
  );
}
