import { PHONE_RETURN_LINK } from '@tithe/ledger/protocol';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { type SignInBrowser } from './browser-contract';

export const signInBrowser: SignInBrowser = {
  client: 'phone',

  async open(address) {
    const result = await openAuthSessionAsync(await address, PHONE_RETURN_LINK);
    return result.type === 'success' ? result.url : undefined;
  },

  // Android can report "dismiss" before it delivers the link, or end the app behind the browser.
  onReturn(listener) {
    const take = (link: string | null): void => {
      if (link?.startsWith(PHONE_RETURN_LINK)) listener(link);
    };
    Linking.addEventListener('url', ({ url }) => take(url));
    take(Linking.getLinkingURL());
  },
};
