import { useEffect, useRef, type ReactElement, type SyntheticEvent } from 'react';
import { size } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import type { DateControlProps } from './date-control';

/** Stands for a half-typed or impossible date, which the browser would report as empty. */
const UNREADABLE = 'unreadable';

export function DateControl({
  label,
  mode,
  value,
  onChange,
  testID,
}: DateControlProps): ReactElement {
  const palette = usePalette();
  const input = useRef<HTMLInputElement>(null);
  useEffect(() => {
    const field = input.current;
    if (field && value !== UNREADABLE && (field.value !== value || field.validity.badInput)) {
      field.value = value;
    }
  }, [value]);

  const report = ({ currentTarget }: SyntheticEvent<HTMLInputElement>): void => {
    const typed = currentTarget.validity.badInput ? UNREADABLE : currentTarget.value;
    if (typed !== value) onChange(typed);
  };
  return (
    <input
      ref={input}
      type={mode}
      dir="ltr"
      max={mode === 'date' ? '9999-12-31' : undefined}
      aria-label={label}
      data-testid={testID}
      onInput={report}
      onKeyUp={report}
      onBlur={report}
      style={{
        minHeight: size.target,
        minWidth: 0,
        padding: 0,
        border: 0,
        background: 'none',
        color: value === '' ? palette.muted : palette.text,
        font: '1rem system-ui, sans-serif',
      }}
    />
  );
}
