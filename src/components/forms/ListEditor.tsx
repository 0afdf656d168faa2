import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { moveItem } from '../../domain/common/moveItem';
import { foldText } from '../../domain/common/text';
import { useAction } from '../../hooks/useAction';
import { defineDraft, useDraft } from '../../hooks/useDraft';
import { translate } from '../../i18n/translate';
import { SaveErrorNotice } from '../storage/SaveErrorNotice';
import { Chip, ChipGroup } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { ReorderControls } from '../ui/ReorderControls';
import { RowGroup } from '../ui/RowGroup';
import { TextListRow } from './TextListRow';

/** The item whose form is open: its text, `NEW_ITEM`, or null for none. */
const OPEN_ITEM_DRAFT = defineDraft<string | null>();
const NEW_ITEM = '';

export interface ListProps<Item> {
  /** The accessible name of the list. */
  label: string;
  /** Keys the draft of the open item, so it must be unique in the app. */
  draftId: string;
  /** `getText` must return a distinct text for each item. */
  items: readonly Item[];
  /** May return the promise of a write. Its rejection is shown, and typed text is kept. */
  onChange(items: Item[]): unknown;
  suggestions?: readonly Item[];
  maxCount: number;
  /** Replaces the default message for a full list. Use it when other items share the limit. */
  fullMessage?: string;
  isReorderable?: boolean;
}

export interface ListItemFormProps<Item> {
  draftId: string;
  /** The item to rewrite, or undefined for a new one. */
  item: Item | undefined;
  /** Returns an error message when `text` is a duplicate or the list is full. */
  findError(text: string): string | undefined;
  onSubmit(item: Item): Promise<void>;
  onClose(): void;
}

interface ListEditorProps<Item> extends ListProps<Item> {
  /** Returns the text that identifies `item`. */
  getText(item: Item): string;
  /** Returns a second text for the row of `item`. */
  getDetail?(item: Item): string;
  renderForm(props: ListItemFormProps<Item>): ReactElement;
}

type Outcome<Item> = { type: 'full' } | { type: 'removed'; item: Item; index: number };

/** Edits a list: add a suggestion or a typed item, rewrite, reorder and remove. */
export function ListEditor<Item>({
  label,
  draftId,
  items,
  onChange,
  suggestions = [],
  maxCount,
  fullMessage = translate('forms.list.full', { maxCount }),
  isReorderable = false,
  getText,
  getDetail,
  renderForm,
}: ListEditorProps<Item>): ReactElement {
  const { value: openText, setValue: setOpenText } = useDraft(OPEN_ITEM_DRAFT, null, draftId);
  const [outcome, setOutcome] = useState<Outcome<Item> | null>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  const openItem = items.find((item) => getText(item) === openText);
  const isFull = items.length >= maxCount;
  const isListed = (text: string, ignoredItem?: Item): boolean =>
    items.some((item) => item !== ignoredItem && foldText(getText(item)) === foldText(text));

  async function saveItems(nextItems: Item[], nextOutcome?: Outcome<Item>): Promise<void> {
    setOutcome(null);
    await onChange(nextItems);
    setOutcome(nextOutcome ?? null);
  }
  const change = useAction(saveItems);

  function runUnlessFull(addItem: () => unknown): void {
    setOutcome(isFull ? { type: 'full' } : null);
    if (isFull) setRefusalCount(refusalCount + 1);
    else addItem();
  }

  function insertItem(item: Item, index = items.length): void {
    runUnlessFull(() => change.runAction(moveItem([...items, item], items.length, index)));
  }

  function removeItem(item: Item, index: number): void {
    const otherItems = items.filter((listedItem) => listedItem !== item);
    void change.runAction(otherItems, { type: 'removed', item, index });
  }

  function findError(text: string): string | undefined {
    if (isListed(text, openItem)) return translate('forms.list.duplicate');
    return isFull && openItem === undefined ? fullMessage : undefined;
  }

  function saveTypedItem(typedItem: Item): Promise<void> {
    return saveItems(
      openItem === undefined
        ? [...items, typedItem]
        : items.map((item) => (item === openItem ? typedItem : item)),
    );
  }

  return (
    <View className="gap-3">
      {items.length > 0 && (
        <RowGroup>
          {items.map((item, index) => (
            <TextListRow
              key={getText(item)}
              text={getText(item)}
              detail={getDetail?.(item)}
              onEdit={() => setOpenText(getText(item))}
              onRemove={() => removeItem(item, index)}
            >
              {isReorderable && items.length > 1 && (
                <ReorderControls
                  name={getText(item)}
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
      {outcome?.type === 'removed' && !isListed(getText(outcome.item)) && (
        <Notice
          tone="primary"
          message={translate('forms.list.removed', { text: getText(outcome.item) })}
          action={{
            label: translate('common.undo'),
            onPress: () => insertItem(outcome.item, outcome.index),
          }}
        />
      )}
      <SaveErrorNotice error={change.error} />
      {openText === null ? (
        <ChipGroup label={label}>
          {suggestions
            .filter((item) => !isListed(getText(item)))
            .map((item) => (
              <Chip
                key={getText(item)}
                icon={Plus}
                label={getText(item)}
                accessibleName={translate('forms.list.addSuggestion', { text: getText(item) })}
                onPress={() => insertItem(item)}
              />
            ))}
          <Chip
            icon={Pencil}
            label={translate('forms.list.write')}
            accessibleName={translate('forms.list.writeName', { label })}
            onPress={() => runUnlessFull(() => setOpenText(NEW_ITEM))}
          />
        </ChipGroup>
      ) : (
        <Fragment key={openText}>
          {renderForm({
            draftId: `${draftId}:${openText}`,
            item: openItem,
            findError,
            onSubmit: saveTypedItem,
            onClose: () => setOpenText(null),
          })}
        </Fragment>
      )}
    </View>
  );
}
