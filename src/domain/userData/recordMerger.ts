import type { RecordMergeRule } from './mergeRules';

export interface RecordMergeOptions<Item> {
  mergeRule: RecordMergeRule<Item>;
  /** Records with equal content keys are the same to the user, whatever their ids. */
  getContentKey?(item: Item): string;
  /** Records with equal match keys are versions of one record, whatever their ids. */
  getMatchKey?(item: Item): string;
}

/** What a restore does with one record of the file. `item` is the record to store. */
export type MergeStep<Item> =
  | { outcome: 'identical' | 'skipped'; stored?: Item }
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
  private readonly storedContentKeys = new Set<string>();

  constructor(
    private readonly identityField: keyof Item,
    private readonly options: RecordMergeOptions<Item>,
    private readonly incomingIdentities: ReadonlySet<unknown>,
  ) {}

  /** Every stored record must be added before the first call of `mergeRecord`. */
  addStoredRecord(item: Item): void {
    const { getContentKey, getMatchKey } = this.options;
    this.itemsByIdentity.set(item[this.identityField], item);
    if (getContentKey) this.storedContentKeys.add(getContentKey(item));
    if (getMatchKey && !this.incomingIdentities.has(item[this.identityField])) {
      this.storedByMatchKey.set(getMatchKey(item), item);
    }
  }

  mergeRecord(incoming: Item): MergeStep<Item> {
    const step = this.selectStep(incoming);
    if ('item' in step) this.itemsByIdentity.set(step.item[this.identityField], step.item);
    return step;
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

    const isIdentical = getContentKey
      ? getContentKey(stored) === getContentKey(incoming)
      : serializeContent(stored) === serializeContent(incoming);
    if (isIdentical) return { outcome: 'identical' };

    const resolution = mergeRule(stored, incoming);
    if (resolution === 'stored') return { outcome: 'skipped', stored };
    if (resolution === 'incoming') {
      const item = { ...incoming, [identityField]: stored[identityField] };
      return { outcome: 'replaced', item, stored };
    }
    const copyId = createCopyId(incoming);
    if (hasStoredContent || this.itemsByIdentity.has(copyId)) return { outcome: 'identical' };
    return { outcome: 'duplicated', item: { ...incoming, [identityField]: copyId } };
  }
}
