import { firstScreen as en } from './en/first-screen';
import { firstScreen as fr } from './fr/first-screen';
import { firstScreen as he } from './he/first-screen';
import { firstScreen as ru } from './ru/first-screen';

/** The strings that the app starts with. The others come with the features. */
export const firstResources = {
  en: { translation: en },
  fr: { translation: fr },
  he: { translation: he },
  ru: { translation: ru },
};
