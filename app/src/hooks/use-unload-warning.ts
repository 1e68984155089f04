/** A phone has no page to close. */
export function useUnloadWarning(_changed: boolean): void {}
