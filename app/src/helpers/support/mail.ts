import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { config } from '@/helpers/config';

/**
 * Opens the mail composer, with the app's version and platform and nothing else. It says whether
 * one is known to have opened, which a browser never tells.
 */
export async function composeSupportMail(address: string, subject: string): Promise<boolean> {
  const to = address.split('@').map(encodeURIComponent).join('@');
  const body = `\r\n\r\nTithe Tracking ${config.version} (${Platform.OS})`;
  try {
    await openURL(
      `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    );
    return Platform.OS !== 'web';
  } catch {
    return false;
  }
}
