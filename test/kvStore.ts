const items = new Map();

/** Stands in for expo-sqlite's key-value store, whose native module Jest cannot load. */
export const Storage = {
  getItemSync: (key) => items.get(key) ?? null,
  setItemSync: (key, value) => void items.set(key, value),
  removeItemSync: (key) => items.delete(key),
};
