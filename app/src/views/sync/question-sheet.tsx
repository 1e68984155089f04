import { type Counts } from '@tithe/ledger/ledger';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/core/card';
import { Text } from '@/components/core/text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { type Choice, type Question } from '@/helpers/sync/join';
import { countLines } from '@/hooks/use-copies';
import { useTask } from '@/hooks/use-task';
import { answerQuestion, postponeQuestion, useSync } from '@/state/sync';
import { failureText } from './sync-words';
import { TermsCard } from './terms-card';

type AnswerProps = { choice: Choice } & Omit<ComponentProps<typeof Button>, 'onPress'>;

function Answer({ choice, ...button }: AnswerProps): ReactElement {
  const { run, busy } = useTask(() => answerQuestion(choice));
  return <Button {...button} busy={busy} onPress={run} />;
}

function CountsCard(props: { title: string; counts: Counts; testID: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padded testID={props.testID}>
      <Text variant="row" heading={3}>
        {props.title}
      </Text>
      <Text tone="muted">{countLines(props.counts).join(', ') || t('sync.noEntries')}</Text>
    </Card>
  );
}

/** What a sign-in asks before its first sync. The steps share one sheet, as iOS shows one at a time. */
export function QuestionSheet({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const failure = useSync((status) => status.failure);
  const [replacing, setReplacing] = useState(false);
  const later = (): void => postponeQuestion(true);
  const failed = failure === 'storage' && <Banner tone="danger" text={failureText(t, failure)} />;

  if (question.about === 'terms') {
    return (
      <Sheet title={t('sync.termsTitle')} onClose={later}>
        {failed}
        <Text>{t('sync.termsBody')}</Text>
        <TermsCard title={t('sync.inCloud')} terms={question.cloud} testID="cloud-terms">
          <Answer choice="cloudTerms" title={t('sync.useCloud')} testID="use-cloud-terms" />
        </TermsCard>
        <TermsCard title={t('sync.onDevice')} terms={question.device} testID="device-terms">
          <Answer choice="deviceTerms" title={t('sync.useDevice')} testID="use-device-terms" />
        </TermsCard>
      </Sheet>
    );
  }

  if (replacing) {
    const footer = (
      <>
        <Answer choice="replace" look="danger" title={t('sync.replace')} testID="confirm" />
        <Button
          look="link"
          title={t('common.back')}
          onPress={() => setReplacing(false)}
          testID="cancel"
        />
      </>
    );
    return (
      <Sheet title={t('sync.replaceTitle')} onClose={later} footer={footer}>
        {failed}
        {question.onlyHere > 0 && (
          <Banner
            tone="danger"
            text={t('sync.replaceLoses', { count: question.onlyHere })}
            testID="unsent-warning"
          />
        )}
        <Text>{t('sync.replaceBody')}</Text>
      </Sheet>
    );
  }

  const footer = (
    <>
      <Answer choice="merge" title={t('sync.merge')} testID="merge-with-cloud" />
      <Button
        look="plain"
        title={t('sync.replace')}
        onPress={() => setReplacing(true)}
        testID="replace-with-cloud"
      />
    </>
  );
  return (
    <Sheet title={t('sync.choose')} onClose={later} footer={footer}>
      {failed}
      {question.otherOwner && (
        <Banner tone="warning" text={t('sync.otherOwner')} testID="other-owner" />
      )}
      <Text>{t('sync.chooseBody')}</Text>
      <CountsCard title={t('sync.onDevice')} counts={question.device} testID="device-counts" />
      <CountsCard title={t('sync.inCloud')} counts={question.cloud} testID="cloud-counts" />
    </Sheet>
  );
}
