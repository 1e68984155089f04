import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { radius, size, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from '../core/icon';
import { Text } from '../core/text';
import type { DateControlProps } from './date-control';
import { FormActions } from './field-row';

/** Stands for a half-typed or impossible date, which the browser would report as empty. */
const UNREADABLE = 'unreadable';

const WORDS = {
  gridArea: '1 / 1',
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'end',
  gap: space.s,
  paddingInlineEnd: space.s,
  pointerEvents: 'none',
} as const;

/** The browser's field speaks the browser's language, so it shows only while it is being edited. */
export function DateControl(props: DateControlProps): ReactElement {
  const { label, mode, value, shown, onChange, testID } = props;
  const palette = usePalette();
  const { submit } = useContext(FormActions);
  const [focused, setFocused] = useState(false);
  const editing = focused || value === UNREADABLE;
  const opening = useRef(false);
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
    <div
      style={{
        display: 'grid',
        gridTemplateColumns: 'minmax(0, auto)',
        minWidth: 0,
        marginInlineEnd: -space.s,
      }}
    >
      <input
        ref={input}
        type={mode}
        dir="ltr"
        max={mode === 'date' ? '9999-12-31' : undefined}
        aria-label={label}
        data-testid={testID}
        onInput={report}
        onKeyUp={report}
        onKeyDown={({ key }) => key === 'Enter' && submit?.()}
        onPointerDown={() => (opening.current = !editing)}
        onClick={({ currentTarget }) => opening.current && currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          report(event);
        }}
        style={{
          gridArea: '1 / 1',
          width: '100%',
          boxSizing: 'border-box',
          minHeight: size.target,
          minWidth: 0,
          padding: `0 ${space.s}px`,
          border: 0,
          borderRadius: radius.pill,
          background: 'none',
          color: palette.text,
          font: '1rem system-ui, sans-serif',
          outline: focused ? `2px solid ${palette.accent}` : undefined,
          outlineOffset: -2,
          opacity: editing ? 1 : 0,
        }}
      />
      <div aria-hidden style={{ ...WORDS, visibility: editing ? 'hidden' : 'visible' }}>
        <Text tone={value === '' ? 'muted' : 'text'}>{shown}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="muted" size={18} />
      </div>
    </div>
  );
}
