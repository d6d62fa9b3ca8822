/** Returns `createValue` with its results cached by its one argument. */
export function memoize(createValue) {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) values.set(key, createValue(key));
    return values.get(key);
  };
}
