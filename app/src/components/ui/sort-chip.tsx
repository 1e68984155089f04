import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, type Option } from './chips';
import { OptionSheet } from './option-sheet';

interface Props<V> {
  options: readonly Option<V>[];
  value: V;
  onChange(value: V): void;
}

/** Names a list's order, and opens the choice of another. */
export function SortChip<V>({ options, value, onChange }: Props<V>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <Chip icon="swap-vertical" title={title} onPress={() => setOpen(true)} testID="sort" />
      {open && (
        <OptionSheet
          title={t('common.sort')}
          options={options}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
