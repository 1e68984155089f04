import { deviceStorage } from '@/helpers/storage/device-storage';

/** A browser has no keychain. The content security policy keeps foreign scripts from this. */
export async function readSecret(key: string): Promise<string | undefined> {
  return (await deviceStorage.getMany([key]))[0];
}

export function writeSecret(key: string, value: string | undefined): Promise<void> {
  return value === undefined
    ? deviceStorage.removeMany([key])
    : deviceStorage.setMany([[key, value]]);
}
