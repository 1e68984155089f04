/** The keychain, which outlives `jest.resetModules()` as it outlives the app. */
export const keychain: Map<string, string> = (globalThis.testKeychain ??= new Map());

export const getItemAsync = async (key) => keychain.get(key) ?? null;
export const setItemAsync = async (key, value) => void keychain.set(key, value);
export const deleteItemAsync = async (key) => void keychain.delete(key);
