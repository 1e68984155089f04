import { type Language } from '@tithe/ledger/records';
import moment from 'moment';
import 'moment/locale/fr';
import 'moment/locale/he';
import 'moment/locale/ru';

// "1er janv." and "28 במרץ", as people write them.
for (const [language, day] of Object.entries({ fr: 'Do MMM YYYY', he: 'D [ב]MMM YYYY' })) {
  const formats = { ll: day, lll: `${day} HH:mm`, llll: `ddd ${day} HH:mm` };
  moment.updateLocale(language, { longDateFormat: formats as moment.LongDateFormatSpec });
}
// Importing or changing a locale makes it the global one.
moment.locale('en');

/** Shows a zoneless day, month or local time in one of moment's formats. */
export function formatLocal(value: string, format: string, language: Language): string {
  return moment.utc(value).locale(language).format(format);
}

/** Shows an instant in the device's time zone. */
export function formatInstant(instant: number, language: Language): string {
  return moment(instant).locale(language).format('lll');
}
