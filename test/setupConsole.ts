// `logError` writes to `console.info`, and many tests cause failures on purpose.
console.info = () => undefined;
