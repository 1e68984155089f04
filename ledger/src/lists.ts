/** Lists end to end. `flat` and `flatMap` do the same, and take several times as long. */
export function joined<T>(lists: readonly (readonly T[])[]): T[] {
  const whole: T[] = [];
  for (const list of lists) for (let at = 0; at < list.length; at++) whole.push(list[at] as T);
  return whole;
}
