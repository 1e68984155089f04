import { useEffect, useRef } from 'react';
import { type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

/**
 * Keeps the fields that the user has left alone in step with the stored record, so that saving
 * never takes back a change that came from another device or tab while the form was open.
 */
export function useStoredValues<Input extends FieldValues, Values>(
  { getValues, resetField }: UseFormReturn<Input, unknown, Values>,
  stored: Input | undefined,
): void {
  const shown = useRef(stored);
  useEffect(() => {
    const before = shown.current;
    if (!stored || !before) return;
    shown.current = stored;
    for (const name of Object.keys(stored) as Path<Input>[]) {
      if (same(stored[name], before[name]) || !same(getValues(name), before[name])) continue;
      resetField(name, { defaultValue: stored[name] });
    }
  }, [stored, getValues, resetField]);
}
