/** Stores JSON values in localStorage, or in memory where the browser blocks it or it is full. */
export function createStorage(widgetKey) {
  const unsavedValues = new Map();
  const buildKey = (name) => `shopbell:${widgetKey}:${name}`;

  return {
    getValue(name) {
      if (unsavedValues.has(name)) return unsavedValues.get(name);
      try {
        return JSON.parse(localStorage.getItem(buildKey(name)));
      } catch {
        return null;
      }
    },
    setValue(name, value) {
      try {
        localStorage.setItem(buildKey(name), JSON.stringify(value));
        unsavedValues.delete(name);
      } catch {
        unsavedValues.set(name, value);
      }
    },
  };
}
