import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/core/text';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { deleteVisitor } from '@/state/deletion';
import { endVisit, signInFor, useSignIn } from '@/state/sign-in';
import { CloudLosses, DeletionPage, Survivors } from './deletion-page';
import { LanguageChoice } from './language-choice';
import { SignInButton } from './sign-in-button';
import { DeletionDock, TypedConfirmation } from './typed-confirmation';

/** Deletes an account for somebody who no longer has the app. */
export function DeleteAccount(): ReactElement {
  const { t } = useTranslation();
  const visitor = useSignIn((progress) => progress.visitor);
  const [done, setDone] = useState(false);
  useEffect(() => endVisit, []);

  const footer = visitor ? (
    <TypedConfirmation
      action={t('account.pageAction')}
      onConfirmed={() => deleteVisitor(visitor).then(() => setDone(true))}
    />
  ) : (
    <DeletionDock>
      <SignInButton look="primary" onPress={() => signInFor({ visit: true })} />
    </DeletionDock>
  );
  return (
    <DeletionPage title={t('account.pageTitle')} footer={!done && footer}>
      <LanguageChoice />
      {done ? (
        <Text role="status" aria-live="polite" variant="section" testID="account-deleted">
          {t('account.pageDone')}
        </Text>
      ) : (
        <>
          {visitor ? (
            <Banner tone="warning" text={t('account.pageCheck')}>
              <Button small look="plain" title={t('account.pageOther')} onPress={endVisit} />
            </Banner>
          ) : (
            <Text>{t('account.pageIntro')}</Text>
          )}
          <CloudLosses email={visitor?.email} />
        </>
      )}
      <Survivors otherDevices />
    </DeletionPage>
  );
}
