import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipChoice } from '@/components/ui/chips';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { notifyFault } from '@/helpers/notices';
import { useLanguage } from '@/hooks/use-language';
import { usePreferences } from '@/state/preferences';

/** For pages that a visitor reaches by a link, with no Settings at hand. */
export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipChoice
      label={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(language) => void usePreferences.update({ language }).catch(notifyFault)}
    />
  );
}
