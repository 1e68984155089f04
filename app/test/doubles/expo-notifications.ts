/**
 * expo-notifications as a phone runs it, with the limits and oddities that Node would hide.
 * `phone` is the system's side: it outlives `jest.resetModules()`, as a phone outlives the app.
 */

const IOS_KEEPS = 64;
const ANDROID_THROWS_PAST = 500;
const HOUR = 3_600_000;

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { HIGH: 6 };

/** Everything that crosses to native code and back is a copy. */
const copy = (value) => JSON.parse(JSON.stringify(value));

class Phone {
  os;
  /** What the user has decided, and what they will answer if asked. */
  decision;
  answer;
  prompts;
  /** Without it, Android is an hour late. */
  exactAlarms;
  /** `foreground`, `background` or `closed`. */
  app;
  /** Says which requests the system turns down. */
  rejects;
  /** How many times something was scheduled or cancelled. */
  changes;
  waiting = new Map();
  channels = new Map();
  categories = new Map();
  tray = [];
  /** Every notification that the user was shown, with the time. */
  shown = [];
  listeners = new Set();
  handler;
  lastResponse;

  constructor() {
    this.reset();
  }

  reset(os = process.env.EXPO_OS ?? 'ios') {
    Object.assign(this, { os, decision: undefined, answer: 'granted', prompts: 0, changes: 0 });
    Object.assign(this, { exactAlarms: true, tray: [], shown: [], rejects: () => false });
    for (const map of [this.waiting, this.channels, this.categories]) map.clear();
    this.closeApp();
    this.app = 'foreground';
  }

  /** Shows what is due by now. */
  async deliver(now = Date.now()) {
    const due = [...this.waiting.values()].filter(({ alarm }) => alarm <= now);
    for (const { request, alarm } of due.sort((a, b) => a.alarm - b.alarm)) {
      this.waiting.delete(request.identifier);
      const notification = { date: alarm, request };
      if (this.decision !== 'granted') continue;
      if (this.app === 'foreground') {
        const behaviour = await this.handler?.handleNotification(notification);
        // Android shows no banner for a silent notification.
        if (!behaviour?.shouldShowBanner || !behaviour.shouldPlaySound) continue;
      }
      this.tray.push(notification);
      this.shown.push(notification);
    }
  }

  /** The buttons under a notification. */
  buttons(notification) {
    return this.categories.get(notification.request.content.categoryIdentifier) ?? [];
  }

  /** Taps a notification in the tray, or the button with this title. */
  tap(notification, title = undefined) {
    if (!this.tray.includes(notification)) throw new Error('It is not in the tray.');
    const button = this.buttons(notification).find(({ buttonTitle }) => buttonTitle === title);
    if (title && !button) throw new Error(`It has no button "${title}".`);
    if (!button || this.os === 'ios') this.tray = this.tray.filter((one) => one !== notification);
    if (button?.options?.opensAppToForeground === false && this.app !== 'foreground') return;
    const actionIdentifier = button?.identifier ?? DEFAULT_ACTION_IDENTIFIER;
    this.lastResponse = copy({ actionIdentifier, notification });
    this.app = 'foreground';
    for (const listener of this.listeners) listener(this.lastResponse);
  }

  closeApp() {
    Object.assign(this, { app: 'closed', handler: undefined, lastResponse: null });
    this.listeners.clear();
  }

  /** Android drops the alarms of a stopped app, and the library goes on listing them. */
  forceStop() {
    this.closeApp();
    if (this.os === 'android') for (const entry of this.waiting.values()) entry.alarm = Infinity;
  }

  /** Back on after being off. What fell due meanwhile is never shown. */
  boot(now = Date.now()) {
    this.closeApp();
    this.tray = [];
    for (const [id, { request }] of this.waiting) {
      if (request.trigger.date <= now) this.waiting.delete(id);
      else this.arm(request);
    }
  }

  arm(request) {
    const late = this.os === 'android' && !this.exactAlarms;
    const alarm = Math.floor(request.trigger.date / 1000) * 1000 + (late ? HOUR : 0);
    this.waiting.set(request.identifier, { request, alarm });
  }

  status() {
    const android = this.os === 'android';
    return {
      // Android 13 says `denied` before it has asked, and asks a second time after one refusal.
      status: this.decision ?? (android ? 'denied' : 'undetermined'),
      granted: this.decision === 'granted',
      canAskAgain: this.decision !== 'denied' || (android && this.prompts === 1),
    };
  }
}

export const phone: Phone = (globalThis.notificationsPhone ??= new Phone());

export async function scheduleNotificationAsync(input) {
  const request = copy(input);
  const { identifier, trigger } = request;
  if (trigger?.type !== 'date') throw new Error('Only a dated trigger is safe on both systems.');
  if (phone.rejects(request)) throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  phone.changes++;
  if (phone.os === 'android') {
    if (!phone.channels.has(trigger.channelId)) throw new Error('The channel does not exist.');
    if (phone.waiting.size >= ANDROID_THROWS_PAST && !phone.waiting.has(identifier)) {
      throw new Error('Maximum limit of concurrent alarms 500 reached');
    }
    if (trigger.date < Date.now()) phone.waiting.delete(identifier);
    else phone.arm(request);
  } else {
    if (Math.floor(trigger.date / 1000) * 1000 <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    phone.arm(request);
    const byTime = [...phone.waiting].sort(([, a], [, b]) => a.alarm - b.alarm);
    for (const [id] of byTime.slice(IOS_KEEPS)) phone.waiting.delete(id);
  }
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier) {
  phone.changes++;
  phone.waiting.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  phone.waiting.clear();
}

/** iOS gives a dated trigger back as a number of seconds, so it is left out here. */
export async function getAllScheduledNotificationsAsync() {
  return [...phone.waiting.values()].map(({ request: { identifier, content } }) =>
    copy({ identifier, content: { ...content, body: content.body || null } }),
  );
}

export async function dismissNotificationAsync(identifier) {
  phone.tray = phone.tray.filter(({ request }) => request.identifier !== identifier);
}

export async function dismissAllNotificationsAsync() {
  phone.tray = [];
}

export const getPermissionsAsync = async () => phone.status();

export async function requestPermissionsAsync() {
  const promptless = phone.os === 'android' && phone.channels.size === 0;
  if (phone.decision !== 'granted' && phone.status().canAskAgain && !promptless) {
    phone.prompts++;
    phone.decision = phone.answer;
  }
  return phone.status();
}

export async function setNotificationChannelAsync(id, channel) {
  if (phone.os === 'android') phone.channels.set(id, copy(channel));
}

export async function setNotificationCategoryAsync(id, actions) {
  if (/[:-]/.test(id) || actions.length === 0) throw new Error('The category is not valid.');
  phone.categories.set(id, copy(actions));
}

export function setNotificationHandler(handler) {
  phone.handler = handler;
}

export function addNotificationResponseReceivedListener(listener) {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
}

export const getLastNotificationResponse = () => phone.lastResponse;

export function clearLastNotificationResponse() {
  phone.lastResponse = null;
}
