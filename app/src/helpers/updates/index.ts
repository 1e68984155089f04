/** A phone's store brings its updates. */
export function followUpdates(): void {}
