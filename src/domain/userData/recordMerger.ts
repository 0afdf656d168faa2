import type { RecordMergeRule } from './mergeRules';

export interface RecordMergeOptions<Item> {
  mergeRule: RecordMergeRule<Item>;
  /** Records with equal content keys are duplicates, even when their ids differ. */
  getContentKey?(item: Item): string;
  /** Records with equal match keys are versions of one record. It requires `getContentKey`. */
  getMatchKey?(item: Item): string;
}

/** What a restore does with one record of the file. `item` is the record to store. */
export type MergeStep<Item> =
  | { outcome: 'identical' }
  | { outcome: 'skipped'; stored: Item }
  | { outcome: 'added' | 'duplicated'; item: Item }
  | { outcome: 'replaced'; item: Item; stored: Item };

function serializeContent(item: object): string {
  return JSON.stringify({ ...item, updatedAt: undefined });
}

/** Derives the id from the content (FNV-1a), so that a repeated restore adds no second copy. */
function createCopyId(item: object): string {
  const text = serializeContent(item);
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return `copy-${(hash >>> 0).toString(36)}`;
}

/** Compares the records of a file with the phone's, each in constant time. */
export class RecordMerger<Item extends object> {
  private readonly itemsByIdentity = new Map<unknown, Item>();
  private readonly storedByMatchKey = new Map<string, Item>();
  /** Omits the records that the file replaces, because the restore overwrites their content. */
  private readonly storedContentKeys = new Set<string>();
  private readonly incomingContentKeys: ReadonlySet<string>;

  constructor(
    private readonly identityField: keyof Item,
    private readonly options: RecordMergeOptions<Item>,
    private readonly incomingByIdentity: ReadonlyMap<unknown, Item>,
  ) {
    const { getContentKey } = options;
    this.incomingContentKeys = new Set(
      getContentKey && Array.from(incomingByIdentity.values(), getContentKey),
    );
  }

  /** Every stored record must be added before the first call of `mergeRecord`. */
  addStoredRecord(item: Item): void {
    const { mergeRule, getContentKey, getMatchKey } = this.options;
    this.itemsByIdentity.set(item[this.identityField], item);
    if (!getContentKey) return;

    const contentKey = getContentKey(item);
    const incoming = this.incomingByIdentity.get(item[this.identityField]);
    const isReplaced =
      incoming && !this.isIdentical(item, incoming) && mergeRule(item, incoming) === 'incoming';
    if (!isReplaced) this.storedContentKeys.add(contentKey);
    if (getMatchKey && !incoming && !this.incomingContentKeys.has(contentKey)) {
      this.storedByMatchKey.set(getMatchKey(item), item);
    }
  }

  mergeRecord(incoming: Item): MergeStep<Item> {
    const step = this.selectStep(incoming);
    if ('item' in step) this.itemsByIdentity.set(step.item[this.identityField], step.item);
    return step;
  }

  private isIdentical(first: Item, second: Item): boolean {
    const getKey = this.options.getContentKey ?? serializeContent;
    return getKey(first) === getKey(second);
  }

  private selectStep(incoming: Item): MergeStep<Item> {
    const { identityField } = this;
    const { mergeRule, getContentKey, getMatchKey } = this.options;
    const hasStoredContent = !!getContentKey && this.storedContentKeys.has(getContentKey(incoming));
    let stored = this.itemsByIdentity.get(incoming[identityField]);
    if (!stored && hasStoredContent) return { outcome: 'identical' };
    if (!stored && getMatchKey) {
      stored = this.storedByMatchKey.get(getMatchKey(incoming));
      this.storedByMatchKey.delete(getMatchKey(incoming));
    }
    if (!stored) return { outcome: 'added', item: incoming };
    if (this.isIdentical(stored, incoming)) return { outcome: 'identical' };

    const resolution = mergeRule(stored, incoming);
    if (resolution === 'stored') return { outcome: 'skipped', stored };
    if (resolution === 'incoming') {
      const item = { ...incoming, [identityField]: stored[identityField] };
      return { outcome: 'replaced', item, stored };
    }
    if (hasStoredContent) return { outcome: 'identical' };

    const copy = { ...incoming, [identityField]: createCopyId(incoming) };
    const storedCopy = this.itemsByIdentity.get(copy[identityField]);
    if (!storedCopy) return { outcome: 'duplicated', item: copy };
    return this.isIdentical(storedCopy, copy)
      ? { outcome: 'identical' }
      : { outcome: 'skipped', stored: storedCopy };
  }
}
