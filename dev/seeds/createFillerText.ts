/** Repeats `sample` up to `length` characters. */
export function createFillerText(sample: string, length: number): string {
  return Array.from(sample.repeat(length)).slice(0, length).join('');
}
