import { format } from 'node:util';

// `logError` writes to `console.info`, and many tests cause failures on purpose.
console.info = () => undefined;

// A warning fails its test. A test that expects one replaces the method with `jest.spyOn`.
const warnings: string[] = [];
console.warn = console.error = (...values) => void warnings.push(format(...values));

afterEach(() => expect(warnings.splice(0)).toEqual([]));
