import { resources } from '@/locales';
import { i18n } from '.';

for (const [language, { translation }] of Object.entries(resources)) {
  i18n.addResourceBundle(language, 'translation', translation);
}
