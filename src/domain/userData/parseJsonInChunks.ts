import { createTimeSlicer } from '../common/timeSlicer';

const CHUNK_LENGTH = 65_536;
const MAX_DEPTH = 16;
const MAX_VALUE_COUNT = 2_000_000;

/** Matches up to the opening bracket of an array or object, and captures its key if it has one. */
const CONTAINER_PREFIX = /^\s*(?:("(?:[^"\\]|\\.){0,200}")\s*:\s*)?(?=[[{])/;

/**
 * Parses a JSON object or array with one `JSON.parse` call for each run of members that fits in
 * `CHUNK_LENGTH`, and yields to the event loop between the calls. It rejects with a `SyntaxError`
 * for malformed text, and with a `RangeError` above `MAX_DEPTH` or `MAX_VALUE_COUNT`.
 */
export async function parseJsonInChunks(
  text: string,
  reportProgress: (fraction: number) => void,
): Promise<unknown> {
  const yieldIfDue = createTimeSlicer();
  let index = 0;
  let valueCount = 0;

  /** Returns the index after the last whole member within a chunk of `index`, or null. */
  function findChunkEnd(containerDepth: number): number | null {
    const scanEnd = Math.min(index + CHUNK_LENGTH, text.length);
    let chunkEnd = null;
    let depth = containerDepth;
    let isInString = false;
    for (let position = index; position < scanEnd; position += 1) {
      const character = text[position];
      if (isInString) {
        if (character === '"') isInString = false;
        else if (character === '\\') position += 1;
      } else if (character === '"') {
        isInString = true;
      } else if (character === ',') {
        valueCount += 1;
        if (depth === containerDepth) chunkEnd = position;
      } else if (character === '{' || character === '[') {
        valueCount += 1;
        depth += 1;
        if (depth > MAX_DEPTH) throw new RangeError(`depth exceeds MAX_DEPTH ${MAX_DEPTH}`);
      } else if (character === '}' || character === ']') {
        if (depth === containerDepth) return position;
        depth -= 1;
      }
    }
    return chunkEnd;
  }

  /** Parses the next member, which is longer than a chunk, as a container of that one member. */
  async function parseLongMember(isArray: boolean, depth: number): Promise<object> {
    const [prefix, keyText] = CONTAINER_PREFIX.exec(text.slice(index, index + CHUNK_LENGTH)) ?? [];
    if (prefix === undefined || isArray !== (keyText === undefined)) {
      throw new SyntaxError(`No member ends within CHUNK_LENGTH of index ${index}`);
    }
    index += prefix.length;
    const value = await parseContainer(depth + 1);
    index += Math.max(0, text.slice(index, index + CHUNK_LENGTH).search(/\S/));
    return keyText === undefined ? [value] : { [JSON.parse(keyText)]: value };
  }

  async function parseContainer(depth: number): Promise<object> {
    const opening = text[index];
    if (opening !== '{' && opening !== '[') throw new SyntaxError(`No container at index ${index}`);
    const isArray = opening === '[';
    const closing = isArray ? ']' : '}';
    const items: unknown[] = [];
    const entries: [string, unknown][] = [];
    do {
      index += 1;
      const chunkEnd = findChunkEnd(depth);
      if (valueCount > MAX_VALUE_COUNT) {
        throw new RangeError(`valueCount exceeds MAX_VALUE_COUNT ${MAX_VALUE_COUNT}`);
      }
      const chunk: object =
        chunkEnd === null
          ? await parseLongMember(isArray, depth)
          : JSON.parse(opening + text.slice(index, chunkEnd) + closing);
      index = chunkEnd ?? index;
      if (Array.isArray(chunk)) for (const item of chunk) items.push(item);
      else for (const entry of Object.entries(chunk)) entries.push(entry);
      reportProgress(index / text.length);
      await yieldIfDue();
    } while (text[index] === ',');
    if (text[index] !== closing) throw new SyntaxError(`Expected ${closing} at index ${index}`);
    index += 1;
    return isArray ? items : Object.fromEntries(entries);
  }

  const root = await parseContainer(1);
  if (index < text.length) throw new SyntaxError(`Unexpected text at index ${index}`);
  return root;
}
