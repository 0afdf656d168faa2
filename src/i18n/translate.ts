import { ptBR } from './ptBR';

/** The dotted path of each string, and of each `{ one, other }` plural, in `Tree`. */
type KeyPath<Tree> = {
  [Key in keyof Tree & (string | number)]: Tree[Key] extends string | { one: string; other: string }
    ? `${Key}`
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type TranslationKey = KeyPath<typeof ptBR>;

type Values = Record<string, string | number>;

/** A string, a plural with optional `zero`, or a group of either. */
type MessageNode = string | { [name: string]: MessageNode | undefined };

function getChildNode(node: MessageNode | undefined, name: string): MessageNode | undefined {
  return typeof node === 'object' ? node[name] : undefined;
}

function selectPluralForm(node: MessageNode | undefined, count: unknown): MessageNode | undefined {
  const zeroForm = count === 0 ? getChildNode(node, 'zero') : undefined;
  return zeroForm ?? getChildNode(node, count === 1 ? 'one' : 'other');
}

/** Returns the interface string at `key`. A `count` value selects the plural form. */
export function translate(key: TranslationKey, values: Values = {}): string {
  const node = key.split('.').reduce<MessageNode | undefined>(getChildNode, ptBR);
  const message = typeof node === 'string' ? node : selectPluralForm(node, values.count);
  if (typeof message !== 'string') return key;
  // A single pass never expands a placeholder that the user typed in a value.
  return message.replace(
    /%\{(\w+)\}/g,
    (placeholder, name: string) => `${values[name] ?? placeholder}`,
  );
}
