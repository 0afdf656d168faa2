import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { moveItem } from '../../domain/common/moveItem';
import { foldText } from '../../domain/common/text';
import { useAction } from '../../hooks/useAction';
import type { CrisisPolicy } from '../../hooks/useCrisisText';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Chip, ChipGroup } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { ReorderControls } from '../ui/ReorderControls';
import { RowGroup } from '../ui/RowGroup';
import { TextListItemForm } from './TextListItemForm';
import { TextListRow } from './TextListRow';

/** The item whose form is open: its text, `NEW_ITEM`, or null for none. */
const OPEN_ITEM_DRAFT = defineDraft<string | null>();
const NEW_ITEM = '';

interface TextListEditorProps {
  /** The accessible name of the list. */
  label: string;
  /** Unique in the app. It keys the text that is typed and not yet added. */
  draftId: string;
  /** Distinct texts. */
  items: readonly string[];
  /** May return the promise of a write. Its rejection is shown, and typed text is kept. */
  onChange(items: string[]): unknown;
  suggestions?: readonly string[];
  maxCount: number;
  maxLength: number;
  isReorderable?: boolean;
  /** By default nothing is checked, because a surrounding `useForm` checks on its submission. */
  crisisPolicy?: CrisisPolicy;
}

type Outcome = { type: 'full' } | { type: 'removed'; text: string; index: number };

/** Edits a list of short texts: add a suggestion or typed text, rewrite, reorder and remove. */
export function TextListEditor({
  label,
  draftId,
  items,
  onChange,
  suggestions = [],
  maxCount,
  maxLength,
  isReorderable = false,
  crisisPolicy = 'ignore',
}: TextListEditorProps): ReactElement {
  const { value: openItem, setValue: setOpenItem } = useDraft(OPEN_ITEM_DRAFT, null, draftId);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  const isFull = items.length >= maxCount;
  const fullMessage = translate('forms.list.full', { maxCount });
  const isListed = (text: string, ignoredItem?: string | null): boolean =>
    items.some((item) => item !== ignoredItem && foldText(item) === foldText(text));

  async function saveItems(nextItems: string[], nextOutcome: Outcome | null = null): Promise<void> {
    setOutcome(null);
    await onChange(nextItems);
    setOutcome(nextOutcome);
  }
  const change = useAction(saveItems);

  function runUnlessFull(add: () => unknown): void {
    setOutcome(isFull ? { type: 'full' } : null);
    if (isFull) setRefusalCount(refusalCount + 1);
    else add();
  }

  function insertItem(text: string, index = items.length): void {
    runUnlessFull(() => change.runAction(moveItem([...items, text], items.length, index)));
  }

  function removeItem(text: string, index: number): void {
    const otherItems = items.filter((item) => item !== text);
    void change.runAction(otherItems, { type: 'removed', text, index });
  }

  function findTextError(text: string): string | undefined {
    if (isListed(text, openItem)) return translate('forms.list.duplicate');
    return isFull && !items.some((item) => item === openItem) ? fullMessage : undefined;
  }

  function saveText(text: string): Promise<void> {
    const isRewrite = items.some((item) => item === openItem);
    return saveItems(
      isRewrite ? items.map((item) => (item === openItem ? text : item)) : [...items, text],
    );
  }

  return (
    <View className="gap-3">
      {items.length > 0 && (
        <RowGroup>
          {items.map((text, index) => (
            <TextListRow
              key={text}
              text={text}
              onEdit={() => setOpenItem(text)}
              onRemove={() => removeItem(text, index)}
            >
              {isReorderable && items.length > 1 && (
                <ReorderControls
                  name={text}
                  index={index}
                  itemCount={items.length}
                  onMove={(from, to) => change.runAction(moveItem(items, from, to))}
                />
              )}
            </TextListRow>
          ))}
        </RowGroup>
      )}
      {outcome?.type === 'full' && isFull && <Notice key={refusalCount} message={fullMessage} />}
      {outcome?.type === 'removed' && !isListed(outcome.text) && (
        <Notice
          tone="primary"
          message={translate('forms.list.removed', { text: outcome.text })}
          action={{
            label: translate('common.undo'),
            onPress: () => insertItem(outcome.text, outcome.index),
          }}
        />
      )}
      <SaveErrorNotice error={change.error} />
      {openItem === null ? (
        <ChipGroup label={label}>
          {suggestions
            .filter((text) => !isListed(text))
            .map((text) => (
              <Chip
                key={text}
                icon={Plus}
                label={text}
                accessibleName={translate('forms.list.addSuggestion', { text })}
                onPress={() => insertItem(text)}
              />
            ))}
          <Chip
            icon={Pencil}
            label={translate('forms.list.write')}
            accessibleName={translate('forms.list.writeName', { label })}
            onPress={() => runUnlessFull(() => setOpenItem(NEW_ITEM))}
          />
        </ChipGroup>
      ) : (
        <TextListItemForm
          key={openItem}
          listDraftId={draftId}
          item={openItem}
          maxLength={maxLength}
          crisisPolicy={crisisPolicy}
          findError={findTextError}
          onSubmit={saveText}
          onClose={() => setOpenItem(null)}
        />
      )}
    </View>
  );
}
