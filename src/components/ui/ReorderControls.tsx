import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { translate } from '../../i18n/translate';
import { IconButton } from './IconButton';
import { ScrollTarget } from './ScrollTarget';

interface ReorderControlsProps {
  /** Identifies the item for a screen reader. */
  name: string;
  index: number;
  itemCount: number;
  onMove(fromIndex: number, toIndex: number): void;
}

/** Moves a list item up or down by one position, and announces the new position. */
export function ReorderControls({
  name,
  index,
  itemCount,
  onMove,
}: ReorderControlsProps): ReactElement {
  const { accessibility } = useServices();
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);

  function moveToIndex(toIndex: number): void {
    onMove(index, toIndex);
    setRequestedIndex(toIndex);
    accessibility.announceMessage(
      translate('forms.moved', { name, position: toIndex + 1, total: itemCount }),
    );
  }

  return (
    <ScrollTarget isDisabled={requestedIndex !== index} revealKey={index} className="flex-row">
      <IconButton
        icon={ArrowUp}
        label={translate('forms.reorder.up', { name })}
        isDisabled={index === 0}
        onPress={() => moveToIndex(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={translate('forms.reorder.down', { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => moveToIndex(index + 1)}
      />
    </ScrollTarget>
  );
}
