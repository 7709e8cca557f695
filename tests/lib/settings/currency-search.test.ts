import * as v from 'valibot';
import { CURRENCIES } from '@/constants/currencies';
import { getCurrencyName, searchCurrencies } from '@/lib/settings/currency-search';
import { settingsSchema } from '@/lib/settings/settings';

const searchCodes = (query) => searchCurrencies(query).map(({ code }) => code);

test.each([
  ['eur', 'EUR'],
  ['  Euros ', 'EUR'],
  ['€', 'EUR'],
  ['yen', 'JPY'],
  ['franc swiss', 'CHF'],
  ['Swiss francs', 'CHF'],
  ['krona icelandic', 'ISK'],
  ['Króna Icelandic', 'ISK'],
  ['us dollar', 'USD'],
  ['ron', 'RON'],
])('the query "%s" lists %s first', (query, expectedCode) => {
  expect(searchCodes(query)[0]).toBe(expectedCode);
});

test('a blank query lists every currency', () => {
  expect(searchCurrencies(' ')).toEqual(CURRENCIES);
});

test.each(['.*', '[', '\\'])('the query "%s" is plain text', (query) => {
  expect(searchCodes(query)).toEqual([]);
});

test('every listed code can be stored in the settings', () => {
  expect(CURRENCIES.filter(({ code }) => !v.is(settingsSchema.entries.currencyCode, code))).toEqual([]);
});

test('names are unique, because they key the rows of the picker', () => {
  expect(new Set(CURRENCIES.map(({ name }) => name)).size).toBe(CURRENCIES.length);
});

test('an unlisted code is its own name', () => {
  expect(getCurrencyName('XTS')).toBe('XTS');
});
