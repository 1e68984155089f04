/** A browser gives no haptics. */
export function vibrate(): void {}
