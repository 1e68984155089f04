import { type GivingSlice } from '@tithe/ledger/statistics';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyLine } from '@/components/charts/key-line';
import { Pie } from '@/components/charts/pie';
import { Card } from '@/components/core/card';
import { Text } from '@/components/core/text';
import { discs } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';

const { blue, orange, teal, pink, indigo, green, purple, slate } = discs;
/** Neighbours differ in hue. Grey is for the group, or the last of a full pie. */
const COLOURS = [blue, orange, teal, pink, indigo, green, purple];

export function GivingCard({ slices }: { slices: GivingSlice[] }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const parts = slices.map(({ name, recipients, givenMinor, percent }, index) => ({
    value: givenMinor,
    colour: (recipients === 1 && COLOURS[index]) || slate,
    label:
      recipients > 1 ? t('premium.statsOthers', { recipients }) : (name ?? t('person.removed')),
    note: t('premium.statsPercent', { percent }),
  }));
  return (
    <Card padded>
      <Text variant="section" heading={2}>
        {t('premium.statsByPerson')}
      </Text>
      {parts.length > 0 ? (
        <Pie parts={parts} />
      ) : (
        <Text tone="muted">{t('premium.statsNothingGiven')}</Text>
      )}
      {parts.map(({ value, ...part }, index) => (
        <KeyLine key={index} {...part} value={money(value)} testID="giving-slice" />
      ))}
    </Card>
  );
}
