function serializeContent(value: unknown): string {
  return JSON.stringify(value, (_key, field: unknown) =>
    field instanceof Set || field instanceof Map ? [...field] : field,
  );
}

/**
 * Returns `current` when `next` has the same content, and otherwise `next`. A reload that finds no
 * change then renders no screen again. Both must be plain data, sets or maps.
 */
export function keepIfEqual<Value>(current: Value, next: Value): Value {
  return current !== null && serializeContent(current) === serializeContent(next) ? current : next;
}
