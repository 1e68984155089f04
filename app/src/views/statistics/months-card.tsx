import { type Totals } from '@tithe/ledger/days';
import { type MonthTotals } from '@tithe/ledger/statistics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlowLines } from '@/components/charts/flow-lines';
import { MonthBars } from '@/components/charts/month-bars';
import { Stepper } from '@/components/charts/stepper';
import { Card, Hairline } from '@/components/core/card';
import { Text } from '@/components/core/text';
import { useFormat } from '@/hooks/use-format';

const MONTHS_SHOWN = 12;

interface Props {
  months: MonthTotals[];
  totals: Totals;
}

/** The span's totals, a year of bars around the chosen month, and that month's figures. */
export function MonthsCard({ months, totals }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [picked, setPicked] = useState<string>();
  const latestUsed = months.filter((one) => one.income || one.expenses || one.given).pop();
  const chosen = months.find(({ month }) => month === picked) ?? latestUsed;
  const index = chosen ? months.indexOf(chosen) : 0;
  // Pages are counted back from the last month, so that the latest one is full.
  const end = months.length - Math.floor((months.length - 1 - index) / MONTHS_SHOWN) * MONTHS_SHOWN;
  return (
    <Card padded>
      <Text variant="section" heading={2}>
        {t('premium.statsFlows')}
      </Text>
      <FlowLines flows={totals} testID="stats" />
      <MonthBars
        months={months.slice(Math.max(0, end - MONTHS_SHOWN), end)}
        chosen={chosen?.month}
        onChoose={setPicked}
      />
      {chosen && months.length > 1 && (
        <>
          <Hairline />
          <Stepper
            title={format.month(chosen.month)}
            canStep={(step) => index + step in months}
            onStep={(step) => setPicked(months[index + step]?.month)}
            testID="month"
          />
          <FlowLines flows={chosen} testID="month" />
        </>
      )}
    </Card>
  );
}
