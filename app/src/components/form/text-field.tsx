import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { type FieldProps } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { Text } from '../core/text';
import { Input, type InputProps } from '../ui/input';
import { FieldError, FieldRow, FormActions } from './field-row';

type Props = FieldProps<string> & Omit<InputProps, 'value' | 'onChange'> & { hint?: string };

/** With `multiline`, the value has the row's whole width, under its label. */
export function TextField({ label, onChange, error, hint, ...rest }: Props): ReactElement {
  const { submit } = useContext(FormActions);
  return (
    <FieldRow label={label} error={error} hint={hint}>
      <Input
        label={label}
        align={rest.multiline ? 'start' : 'end'}
        aria-invalid={error !== undefined}
        onChangeText={onChange}
        onSubmitEditing={rest.multiline ? undefined : submit}
        style={rest.multiline ? styles.paragraph : styles.value}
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
  return (
    <View style={styles.amount}>
      <Text variant="caption" tone="muted" align="center">
        {`${label} · ${currency}`}
      </Text>
      <Input
        label={label}
        variant={value.length > 11 ? 'heading' : 'hero'}
        align="center"
        inputMode="decimal"
        placeholder="0"
        autoFocus={autoFocus}
        selectTextOnFocus
        aria-invalid={error !== undefined}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={submit}
        style={styles.digits}
        testID="amount"
      />
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexBasis: 120, width: 120, paddingHorizontal: space.xs },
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
