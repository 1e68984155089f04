import * as SecureStore from 'expo-secure-store';

/** Left out of the phone's backups, and never moved to another phone. */
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export async function readSecret(key: string): Promise<string | undefined> {
  return (await SecureStore.getItemAsync(key, THIS_DEVICE)) ?? undefined;
}

export function writeSecret(key: string, value: string | undefined): Promise<void> {
  return value === undefined
    ? SecureStore.deleteItemAsync(key, THIS_DEVICE)
    : SecureStore.setItemAsync(key, value, THIS_DEVICE);
}
