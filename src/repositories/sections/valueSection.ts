import type { ValueMergeRule } from '../../domain/userData/mergeRules';
import type { TranslationKey } from '../../i18n/translate';
import type { Database } from '../database';
import type { Schema } from '../storedValue';
import { createMergeCounts, ignoreReadFailure, type Section, type SectionPlan } from './section';

export interface ValueSectionOptions<Value> {
  label: TranslationKey;
  mergeRule: ValueMergeRule<Value>;
  /**
   * Returns the text that shows `value` in the restore review, where the user chooses between two
   * that differ. With null there is no choice, and `mergeRule` prefers the phone's value.
   */
  describeValue: ((value: Value) => string) | null;
  /** Returns whether `value` is empty, so that it counts as unset in storage and in the file. */
  isEmpty?(value: Value): boolean;
  /** Returns whether `stored` is a default that the user did not choose, so `incoming` is new. */
  isPlaceholder?(stored: Value, incoming: Value): boolean;
  /** These fields are never exported. A restore sets them to the values given here. */
  localFields?: Partial<Value>;
}

/** Reads and writes a single value. Null stands for a value that is not set. */
export interface ValueAccess<Value> {
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<unknown>;
}

function hasNoMembers(value: unknown): boolean {
  return value === null || (typeof value === 'object' && Object.keys(value).length === 0);
}

export function createValueSection<Value>(
  schema: Schema<Value>,
  createAccess: (database: Database) => ValueAccess<Value>,
  {
    label,
    mergeRule,
    describeValue,
    isEmpty = hasNoMembers,
    isPlaceholder,
    localFields,
  }: ValueSectionOptions<Value>,
): Section {
  /** Keeps `preferred` when the merged value exceeds a limit of `schema`. */
  function mergeValues(preferred: Value, other: Value): Value {
    return schema.safeParse(mergeRule(preferred, other)).data ?? preferred;
  }

  function isEqual(first: Value, second: Value): boolean {
    return JSON.stringify(schema.parse(first)) === JSON.stringify(schema.parse(second));
  }

  function omitLocalFields(value: Value | null): unknown {
    if (!localFields || !value) return value;
    return Object.fromEntries(Object.entries(value).filter(([name]) => !(name in localFields)));
  }

  async function planMerge(
    database: Database,
    incoming: Value,
    isFirstRun: boolean,
  ): Promise<SectionPlan> {
    const { readValue, writeValue } = createAccess(database);
    const stored = await readValue();
    const plan = {
      fileText: describeValue?.(incoming) ?? '',
      choice: null,
      skippedTexts: [],
      replacedTexts: [],
      exceededLimit: null,
    };
    const isUnset = (value: Value): boolean =>
      !isEqual(value, incoming) && (isEmpty(value) || !!isPlaceholder?.(value, incoming));
    if (stored === null || isUnset(stored)) {
      return {
        ...plan,
        counts: createMergeCounts({ added: 1 }),
        applyPlan: async () => void (await writeValue(incoming)),
      };
    }

    const results = { phone: mergeValues(stored, incoming), file: mergeValues(incoming, stored) };
    // A merge can add fields with their default values, which does not count as a change.
    const isChange = (value: Value): boolean => !isEqual(value, mergeValues(stored, stored));
    const applyPlan: SectionPlan['applyPlan'] = async (source) => {
      if (!isEqual(results[source], stored)) await writeValue(results[source]);
    };
    const isDifferent = !isEqual(results.phone, results.file);
    if (describeValue && isDifferent) {
      return {
        ...plan,
        counts: createMergeCounts(),
        fileText: describeValue(results.file),
        choice: {
          phoneText: describeValue(results.phone),
          defaultSource: isFirstRun ? 'file' : 'phone',
          isPhoneValueCompleted: isChange(results.phone),
        },
        applyPlan,
      };
    }
    const unchangedOutcome = isDifferent ? 'skipped' : 'identical';
    return {
      ...plan,
      counts: createMergeCounts({
        [isChange(results.phone) ? 'added' : unchangedOutcome]: 1,
      }),
      applyPlan: (_source, reportProgress) => applyPlan('phone', reportProgress),
    };
  }

  return {
    label,
    isList: false,
    async readData(database, receiveData) {
      await createAccess(database)
        .readValue()
        .then((value) => receiveData(omitLocalFields(value)), ignoreReadFailure);
    },
    createContent() {
      let incoming: Value | null = null;
      return {
        addData(data) {
          if (data === null) return;
          incoming = schema.parse(localFields ? Object.assign({}, data, localFields) : data);
        },
        planMerge: async (database, isFirstRun) =>
          incoming === null || isEmpty(incoming) ? null : planMerge(database, incoming, isFirstRun),
      };
    },
  };
}
