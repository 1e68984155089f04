import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type, width } from '@/constants/theme';
import { type FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { useRoom } from '@/hooks/use-room';
import { sizeToFit, Text } from '../core/text';
import { Input, type InputProps } from '../ui/input';
import { FieldError, FieldRow, FormActions } from './field-row';

/** What the page's and the card's padding take from the form's width. */
const MARGINS = 4 * space.gutter;
const LEAST_WIDTH = 120;

type Props = FieldProps<string> & Omit<InputProps, 'value' | 'onChange'> & { hint?: string };

/** With `multiline`, the value has the row's whole width, under its label. */
export function TextField({ label, onChange, error, hint, ...rest }: Props): ReactElement {
  const { submit } = useContext(FormActions);
  const least = LEAST_WIDTH * useRoom().scale;
  return (
    <FieldRow label={label} error={error} hint={hint}>
      <Input
        label={label}
        align={rest.multiline ? 'start' : 'end'}
        aria-invalid={error !== undefined}
        onChangeText={onChange}
        onSubmitEditing={rest.multiline ? undefined : submit}
        blurOnSubmit={false}
        style={rest.multiline ? styles.paragraph : [styles.value, { width: least }]}
        {...rest}
      />
    </FieldRow>
  );
}

/** A form's main amount: large, and focused with the decimal keyboard when the form opens. */
export function AmountField({
  label,
  value,
  onChange,
  error,
  autoFocus = true,
}: FieldProps<string> & Pick<InputProps, 'label' | 'autoFocus'>): ReactElement {
  const { submit } = useContext(FormActions);
  const { currency } = useFormat();
  const room = Math.min(useRoom().width, width.drawer) - MARGINS;
  return (
    <View style={styles.amount}>
      <Text variant="caption" tone="muted" align="center">
        {`${label} · ${currency}`}
      </Text>
      <Input
        label={label}
        variant="hero"
        most={Math.max(type.body.size, sizeToFit(value.replaceAll(' ', '0'), room))}
        align="center"
        inputMode="decimal"
        placeholder="0"
        autoFocus={autoFocus}
        selectTextOnFocus
        aria-invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        style={styles.digits}
        testID="amount"
      />
      <View style={styles.centred}>
        <FieldError error={error} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: space.s,
    marginEnd: -space.s,
  },
  centred: { alignItems: 'center' },
  paragraph: {
    width: '100%',
    minHeight: 56,
    marginBottom: space.s,
    padding: space.s,
    marginHorizontal: -space.s,
    flexGrow: 1,
    verticalAlign: 'top',
  },
  amount: {
    paddingHorizontal: space.gutter,
    paddingTop: space.m,
    paddingBottom: space.s,
    gap: space.xs,
  },
  digits: { minHeight: 56, writingDirection: 'ltr' },
});
