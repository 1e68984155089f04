import { en } from './en';
import { fr } from './fr';
import { he } from './he';
import { ru } from './ru';

/** The French, Hebrew and Russian strings are model-written. A missing one fails the type check. */
export const resources = {
  en: { translation: en },
  fr: { translation: fr },
  he: { translation: he },
  ru: { translation: ru },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
