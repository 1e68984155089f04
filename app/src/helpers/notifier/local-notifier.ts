import { type Action, type Notice, type Notifier, type Permission, type Tap } from './notifier';

/** Keeps the schedule in memory and records what fired. It shows nothing by itself. */
export class LocalNotifier implements Notifier {
  readonly fired: Notice[] = [];
  private readonly waiting = new Map<string, Notice>();
  private readonly unheard: Tap[] = [];
  private listener: ((tap: Tap) => void) | undefined;

  constructor(public allowed: Permission = 'granted') {}

  async schedule(notice: Notice): Promise<void> {
    this.waiting.set(notice.id, notice);
  }

  async cancel(id: string): Promise<void> {
    this.waiting.delete(id);
  }

  async permission(): Promise<Permission> {
    return this.allowed;
  }

  async askPermission(): Promise<Permission> {
    if (this.allowed === 'askable') this.allowed = 'granted';
    return this.allowed;
  }

  async pending(): Promise<Notice[]> {
    return [...this.waiting.values()];
  }

  async clear(): Promise<void> {
    this.waiting.clear();
    this.fired.length = 0;
  }

  async label(): Promise<void> {}

  onTap(listener: (tap: Tap) => void): void {
    this.listener = listener;
    for (const tap of this.unheard.splice(0)) listener(tap);
  }

  /** Fires what is due by an instant, and returns it, oldest first. */
  fireDue(now: number): Notice[] {
    const due = [...this.waiting.values()]
      .filter(({ at }) => at <= now)
      .sort((a, b) => a.at - b.at);
    for (const { id } of due) this.waiting.delete(id);
    this.fired.push(...due);
    return due;
  }

  tap({ target }: Notice, action: Action = 'open'): void {
    if (this.listener) this.listener({ action, target });
    else this.unheard.push({ action, target });
  }
}
