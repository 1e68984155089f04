import { MAX_AMOUNT_MINOR } from './limits';
import { DIRECTION_MARKS, formatMoney, groupsWithComma, type MoneyStyle } from './money';
import { type Language } from './records';
import { Refusal } from './refusal';

const FILLER = /[\s\u200b'’‘ʼ׳]/g;
const SIGN = '[$¢£¤¥\u058f\u060b\u09f3\u0e3f\u17db\u20a0-\u20cf\uffe5]';
/** A sign with the capitals that qualify it (CA$, $US), or an ISO code. */
const CURRENCY = `(?:[A-Z]{0,3}${SIGN}[A-Z]{0,3}|[A-Z]{3})`;
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'g');
/** How people write out the usual currencies of the app's languages, after an amount. */
const SPELLED: Record<string, RegExp> = {
  EUR: /(?:euros?|евро|יורו|אירו)$/i,
  ILS: /(?:ש["״]?ח|שקל(?:ים)?|shekels?|шек(?:ел[ья]|елей|\.)?)$/i,
  RUB: /(?:руб(?:л[ья]|лей)?\.?|р\.?|ro?ubles?)$/i,
  USD: /(?:dollars?|доллар(?:а|ов)?|דולר(?:ים)?)$/i,
};
/** 12€50, as prices are written in French. */
const SIGN_AS_MARK = /^(\d+)€(\d\d)$/;
const GROUPED = /^[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;
/** 100 50 may be 100.50 or 10,050: thousands come in threes. */
const SPACE_AS_MARK = /\d\s+\d\d?\D*$/;
const LONGEST_INPUT = 200;

const bare = (text: string): string => text.replace(DIRECTION_MARKS, '').replace(FILLER, '');

/** Drops the sign that the app itself prints, whatever its letters, its name, or any usual sign. */
function withoutCurrency(text: string, style: MoneyStyle): string {
  const printed = bare(formatMoney(0, style)).replace(/0(?:[.,]00)?/, '');
  const lead = /^[-+\u2212]?/.exec(text)?.[0] ?? '';
  const rest = text.slice(lead.length);
  const spelled = SPELLED[style.currency];
  if (spelled?.test(rest)) return lead + rest.replace(spelled, '');
  if (/[A-Za-z\u0400-\u05ff]/.test(printed)) {
    if (rest.startsWith(printed)) return lead + rest.slice(printed.length);
    if (rest.endsWith(printed)) return lead + rest.slice(0, -printed.length);
  }
  return lead + rest.replace(SIGN_AS_MARK, '$1.$2').replace(CURRENCY_AT_AN_END, '');
}

/** Splits digits and marks into whole and decimal digits; undefined if they make no number. */
function splitAtDecimalMark(text: string, language: Language): [string, string] | undefined {
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (last < 0) return [text, ''];
  const [before, mark, after] = [text.slice(0, last), text.charAt(last), text.slice(last + 1)];
  const digits = (part: string): string => part.replace(/\D/g, '');

  if (/^\d*$/.test(before)) {
    const grouping = mark === ',' && groupsWithComma(language) && GROUPED.test(text);
    return grouping ? [digits(text), ''] : [before, after];
  }
  if (!before.includes(mark)) return GROUPED.test(before) ? [digits(before), after] : undefined;
  const oneKindOfMark = !text.includes(mark === ',' ? '.' : ',');
  return oneKindOfMark && GROUPED.test(text) ? [digits(text), ''] : undefined;
}

/** Reads a typed or pasted amount into hundredths, as text and never through a float. */
export function parseAmount(typed: string, style: MoneyStyle, least = 1): number | Refusal {
  if (typed.length > LONGEST_INPUT) return new Refusal('amountNotNumber');
  const signed = withoutCurrency(bare(typed), style);
  if (signed === '') return new Refusal(bare(typed) === '' ? 'amountEmpty' : 'amountNotNumber');

  const text = signed.replace(/^[-+\u2212]/, '');
  const parts = /^[.,]?\d[\d.,]*$/.test(text) && splitAtDecimalMark(text, style.language);
  if (!parts) return new Refusal('amountNotNumber');
  const [whole, decimals] = parts;
  if (decimals.length > 2) return new Refusal('amountDecimals');
  if (decimals === '' && SPACE_AS_MARK.test(typed)) return new Refusal('amountSpace');

  const minor = Number(whole + decimals.padEnd(2, '0'));
  if (/^[-\u2212]/.test(signed) || minor < least) return new Refusal('amountTooSmall');
  return minor > MAX_AMOUNT_MINOR ? new Refusal('amountTooLarge') : minor;
}
