import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type FieldProps } from '@/hooks/use-field';
import { Icon } from '../core/icon';
import { Tap } from '../core/tap';
import { DateControl } from './date-control';
import { FieldRow } from './field-row';

interface Props extends FieldProps<string> {
  label: string;
  /** A day is YYYY-MM-DD and a time HH:mm. Empty is no value. */
  mode?: 'date' | 'time';
  clearable?: boolean;
  hint?: string;
  testID?: string;
}

export function DateField({
  mode = 'date',
  clearable,
  error,
  hint,
  ...control
}: Props): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChange } = control;
  return (
    <FieldRow label={label} error={error} hint={hint}>
      <View style={styles.value}>
        <DateControl mode={mode} {...control} />
        {clearable && value !== '' && (
          <Tap
            label={`${t('common.clear')}: ${label}`}
            onPress={() => onChange('')}
            style={styles.clear}
          >
            <Icon name="close-circle" tone="muted" size={20} />
          </Tap>
        )}
      </View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  clear: { alignItems: 'flex-end', justifyContent: 'center' },
});
