import { isIPv4 } from 'node:net';

/** A URL's host as sockets and certificates spell it: IPv6 without its brackets. */
export function hostOf(url: URL): string {
  return url.hostname.replace(/^\[|\]$/g, '');
}

export function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
}

export function onLoopback(url: URL): boolean {
  return isLoopback(hostOf(url));
}

export interface Binding {
  host: string;
  port: number;
}

/** Where to listen so that this address is answered. A loopback address stays on loopback. */
export function bindingOf(url: URL): Binding {
  const port = Number(url.port || (url.protocol === 'https:' ? 443 : 80));
  if (!onLoopback(url)) return { host: '0.0.0.0', port };
  return { host: url.hostname === 'localhost' ? '127.0.0.1' : hostOf(url), port };
}
