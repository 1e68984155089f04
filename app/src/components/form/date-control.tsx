import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLanguage } from '@/hooks/use-language';
import { usePalette } from '@/hooks/use-palette';
import { Tap } from '../core/tap';
import { Text } from '../core/text';
import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export interface DateControlProps {
  label: string;
  mode: 'date' | 'time';
  value: string;
  /** The value as a whole local time. */
  local: string;
  /** The value in the app's language. */
  shown: string;
  onChange(value: string): void;
  testID?: string;
}

/** The system's picker: Android's dialog, or iOS's calendar in a sheet. */
export function DateControl(props: DateControlProps): ReactElement {
  const { label, mode, value, local, shown, onChange, testID } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { accent } = usePalette();
  const [pending, setPending] = useState<Date>();

  const accept = (date: Date): void => {
    setPending(undefined);
    onChange(moment(date).format(FORMATS[mode]));
  };
  const open = (): void => {
    const date = value === '' ? new Date() : moment(local).toDate();
    if (Platform.OS === 'ios') return setPending(date);
    const is24Hour = language !== 'en';
    DateTimePickerAndroid.open({
      value: date,
      mode,
      is24Hour,
      onValueChange: (_, picked) => accept(picked),
    });
  };

  return (
    <>
      <Tap
        label={`${label}: ${shown}`}
        onPress={open}
        style={{ justifyContent: 'center' }}
        testID={testID}
      >
        <Text tone={value === '' ? 'muted' : 'text'}>{shown}</Text>
      </Tap>
      {pending && (
        <Sheet
          title={label}
          onClose={() => setPending(undefined)}
          footer={
            <Button title={t('common.done')} onPress={() => accept(pending)} testID="date-done" />
          }
        >
          <DateTimePicker
            value={pending}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language}
            accentColor={accent}
            onValueChange={(_, picked) => setPending(picked)}
            style={{ alignSelf: 'center' }}
            testID="date-picker"
          />
        </Sheet>
      )}
    </>
  );
}
