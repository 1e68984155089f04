import { WEB_RETURN_PATH } from '@tithe/ledger/protocol';
import { stateIn } from './attempt';
import { PopupBlocked, type SignInBrowser } from './browser-contract';

/** How long the popup waits for the tab that opened it, which may be closed or asleep. */
const HANDOVER_MS = 4_000;

const RETURN_ADDRESS = `${location.origin}${WEB_RETURN_PATH}?`;

type Message = { link: string } | { taken: string };

// A page's opener policy, ours or Google's, cuts a popup off from `window.opener`.
const tabs = new BroadcastChannel('tithe-tracking:sign-in');
const tell = (message: Message): void => tabs.postMessage(message);
const hear = (listener: (message: Message) => void): void =>
  tabs.addEventListener('message', (event: MessageEvent<Message>) => listener(event.data));

let awaitedState: string | null | undefined;

/** In the popup: gives the link to the tab that waits for it, or else goes on as the app. */
function handOver(link: string, finishHere: (link: string) => void): void {
  let waiting = true;
  const timer = setTimeout(() => {
    waiting = false;
    finishHere(link);
  }, HANDOVER_MS);
  hear((message) => {
    if (!waiting || !('taken' in message) || message.taken !== link) return;
    clearTimeout(timer);
    window.close();
  });
  tell({ link });
}

export const signInBrowser: SignInBrowser = {
  client: 'web',

  async open(address) {
    // Opened empty, because a popup that waits for the address is blocked.
    const popup = window.open('', '_blank', 'popup,width=500,height=650');
    try {
      const target = await address;
      if (!popup) throw new PopupBlocked();
      awaitedState = stateIn(target);
      popup.location.replace(target);
    } catch (error) {
      popup?.close();
      throw error;
    }
    return undefined;
  },

  onReturn(listener) {
    hear((message) => {
      if (!('link' in message) || stateIn(message.link) !== awaitedState) return;
      tell({ taken: message.link });
      listener(message.link);
    });
    // The address that the page was loaded at: navigation has rewritten the address bar by now.
    new PerformanceObserver((entries, observer) => {
      observer.disconnect();
      const loadedAt = entries.getEntries()[0]?.name;
      if (loadedAt?.startsWith(RETURN_ADDRESS)) handOver(loadedAt, listener);
    }).observe({ type: 'navigation', buffered: true });
  },
};
