import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { Icon } from '../core/icon';
import { Tap } from '../core/tap';
import { Input } from './input';

/** The first key searches at once; only a burst of keys is gathered. */
const BURST_MS = 40;

interface Props {
  label: string;
  /** Keep its identity between renders. */
  onSearch(text: string): void;
  onSubmit?(text: string): void;
  testID?: string;
}

export function SearchBox({ label, onSearch, onSubmit, testID = 'search' }: Props): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().card;
  const [text, setText] = useState('');
  const search = useMemo(() => debounce(onSearch, BURST_MS, { leading: true }), [onSearch]);
  useEffect(() => () => search.flush(), [search]);
  const change = (typed: string): void => {
    setText(typed);
    search(typed);
  };
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <Icon name="search" tone="muted" size={18} />
      <Input
        label={label}
        placeholder={label}
        value={text}
        onChangeText={change}
        onSubmitEditing={() => onSubmit?.(text)}
        autoCorrect={false}
        enterKeyHint={onSubmit ? 'done' : 'search'}
        style={styles.input}
        testID={testID}
      />
      {text !== '' && (
        <Tap label={t('common.clear')} onPress={() => change('')} style={styles.clear}>
          <Icon name="close-circle" tone="muted" size={20} />
        </Tap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingStart: space.gutter,
    borderRadius: radius.button,
  },
  input: { flex: 1, paddingHorizontal: space.xs, borderRadius: radius.button },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
