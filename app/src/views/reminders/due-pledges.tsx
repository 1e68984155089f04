import { isDay } from '@tithe/ledger/dates';
import { byUrgency, standingsOf } from '@tithe/ledger/pledges';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PledgeItem } from '@/components/cards/pledge-item';
import { Page } from '@/components/core/page';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { type ScreenProps } from '@/constants/routes';
import { useFormat } from '@/hooks/use-format';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/state/today';

/** The pledges behind a shared alert. One that is paid from here stays, with its new label. */
export function DuePledges({ route }: ScreenProps<'DuePledges'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const today = useToday();
  const asked = route.params?.day ?? '';
  const day = isDay(asked) ? asked : today;
  const items = standingsOf(ledger)
    .filter(({ pledge }) => pledge.dueDate === day)
    .sort(byUrgency);
  return (
    <Page title={t('pledge.dueOn', { day: format.day(day) })} exit="back" list>
      <GroupedList
        sections={[{ key: day, items }]}
        keyOf={({ pledge }) => pledge.id}
        renderRow={(standing) => (
          <PledgeItem
            standing={standing}
            title={ledger.people.get(standing.pledge.personId)?.name ?? t('person.removed')}
          />
        )}
        empty={<EmptyState icon="calendar-outline" title={t('reminders.noneDue')} />}
      />
    </Page>
  );
}
