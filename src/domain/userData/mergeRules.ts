import type { EditableRecord } from '../../schemas/datedRecord';

/** Which version a restore keeps of a record that differs. `both` stores the file's as a copy. */
export type Resolution = 'stored' | 'incoming' | 'both';

export type RecordMergeRule<Item> = (stored: Item, incoming: Item) => Resolution;

/** Combines two versions of a single value. `preferred` wins wherever only one can be kept. */
export type ValueMergeRule<Value> = (preferred: Value, other: Value) => Value;

/** Returns `updatedAt` in milliseconds, or 0 for a record that was never edited. */
export function getEditTime({ updatedAt }: EditableRecord): number {
  return updatedAt ? Date.parse(updatedAt) : 0;
}

/** Keeps the stored record. Use it for records that are never edited. */
export function keepStored(): Resolution {
  return 'stored';
}

/** Keeps the record with the later `updatedAt`. A record without one counts as never edited. */
export function keepLatestEdit(stored: EditableRecord, incoming: EditableRecord): Resolution {
  return getEditTime(incoming) > getEditTime(stored) ? 'incoming' : 'stored';
}

/** Keeps both versions of a user's text, unless each has an `updatedAt` and one is later. */
export function keepNewerOrBoth(stored: EditableRecord, incoming: EditableRecord): Resolution {
  const isOrderKnown =
    stored.updatedAt && incoming.updatedAt && getEditTime(stored) !== getEditTime(incoming);
  return isOrderKnown ? keepLatestEdit(stored, incoming) : 'both';
}

export function keepPreferred<Value>(preferred: Value): Value {
  return preferred;
}

/** Merges sets or ordered lists of ids: those of `preferred` first, then the others. */
export function joinIds<Id>(preferred: Id[], other: Id[]): Id[] {
  return [...new Set([...preferred, ...other])];
}

/** Merges objects whose fields are independent. `preferred` takes precedence for each field. */
export function joinFields<Fields extends object>(preferred: Fields, other: Fields): Fields {
  return { ...other, ...preferred };
}
