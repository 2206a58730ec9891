import { runInNewContext } from 'node:vm';
import { CURRENCY_CODES } from '../../model/catalogue';
import cldrCities from '../../model/cldrCities.json';
import otherCountries from '../../model/cldrOtherCountries.json';
import cldrTerms from '../../model/cldrTerms.json';
import { DESTINATIONS } from '../../model/destinations';
import { searchCurrencies } from '../search';

// Node's own copy of the countries' names, which the app's files do not come from.
const { DisplayNames } = runInNewContext('Intl');

const find = (query) => searchCurrencies(query).codes;

const CAPITALS = `
  QAR Doha الدوحة · AED Abu Dhabi أبوظبي · SAR Riyadh الرياض · KWD Kuwait City مدينة الكويت ·
  BHD Manama المنامة · OMR Muscat مسقط · USD Washington واشنطن · EUR Paris باريس · GBP London لندن ·
  CHF Bern برن · JPY Tokyo طوكيو · CNY Beijing بكين · CAD Ottawa أوتاوا · AUD Canberra كانبرا ·
  NZD Wellington ويلينغتون · INR New Delhi نيودلهي · PKR Islamabad اسلام اباد · BDT Dhaka دكا ·
  NPR Kathmandu كاتماندو · LKR Colombo كولومبو · PHP Manila مانيلا · IDR Jakarta جاكرتا ·
  EGP Cairo القاهره · JOD Amman عمان الأردن · LBP Beirut بيروت · IQD Baghdad بغداد · YER Sana'a صنعاء ·
  SDG Khartoum الخرطوم · MAD Rabat الرباط · TND Tunis تونس · DZD Algiers الجزائر · KES Nairobi نيروبي ·
  ETB Addis Ababa اديس ابابا · UGX Kampala كمبالا · NGN Abuja أبوجا · ZAR Pretoria بريتوريا ·
  TZS Dodoma دودوما · TRY Ankara انقره · THB Bangkok بانكوك · MYR Kuala Lumpur كوالالمبور ·
  SGD Singapore سنغافورة · HKD Hong Kong هونغ كونغ · KRW Seoul سيول · VND Hanoi هانوي · MVR Male ماليه ·
  GEL Tbilisi تبليسي · AZN Baku باكو · AMD Yerevan يريفان · KZT Astana أستانا · UZS Tashkent طشقند ·
  SEK Stockholm ستوكهولم · NOK Oslo أوسلو · DKK Copenhagen كوبنهاجن · PLN Warsaw وارسو · CZK Prague براغ ·
  HUF Budapest بودابست · BAM Sarajevo سراييفو · RUB Moscow موسكو · BRL Brasilia برازيليا ·
  MXN Mexico City مكسيكو سيتي`
  .split('·')
  .map((line) =>
    line
      .trim()
      .match(/^(...) ([ -z]+) (.+)$/)
      .slice(1)
  );

test('each of the 60 is found first by its capital, in both languages', () => {
  expect(CAPITALS.map(([code]) => code)).toEqual(CURRENCY_CODES);
  const missed = CAPITALS.flatMap(([code, ...names]) =>
    names.filter((name) => find(name)[0] !== code)
  );
  expect(missed).toEqual([]);
});

test('every city finds its currency first, but for the one that is spelled as a country is', () => {
  const missed = CURRENCY_CODES.flatMap((code) =>
    [...cldrCities[code], ...DESTINATIONS[code].flatMap((names) => names.split(', '))].filter(
      (city) => find(city)[0] !== code
    )
  );
  expect(missed).toEqual(['عمّان']);
});

test('every destination is named in both languages', () => {
  const destinations = Object.values(DESTINATIONS).flat();
  expect(destinations.filter((names) => !/^[A-Z].*, [ء-ي]/.test(names))).toEqual([]);
});

test.each([
  ['Geneva', ['CHF']],
  ['Paris', ['EUR']],
  ['Tbilisi, Georgia', ['GEL']],
  ['delhi', ['INR']],
  ['antal', ['TRY']],
  ['sharm elsheikh', ['EGP']],
  ['Al Madinah', ['SAR']],
  ['راس الخيمه', ['AED']],
  ['St. Petersburg', ['RUB']],
  ['Cordoba', ['EUR']],
  // A country comes before a city.
  ['عمان', ['OMR', 'JOD']],
  ['Bang', ['BDT', 'INR', 'THB']],
  // A whole word is not half of a city.
  ['kr', ['SEK', 'NOK', 'DKK', 'KRW']],
  ['ترك', ['TRY']],
])('"%s" finds only %j', (query, expected) => expect(find(query)).toEqual(expected));

test.each(['en', 'ar'])('every country that uses none of the 60 is known to, in %s', (language) => {
  const names = new DisplayNames(language, { type: 'region' });
  const missed = Object.entries(otherCountries).flatMap(([region, { name, cities }]) =>
    [names.of(region), ...cities].filter((query) => searchCurrencies(query).otherCountry !== name)
  );
  expect(missed).toEqual([]);
});

test.each(
  Object.entries({
    Syria: ['Syria', 'syri', 'سورية', 'Syrian Arab Republic', 'ليرة سورية', 'SYP', 'Damascus'],
    Niger: ['Niger', 'النيجر', 'Republic of Niger', 'niger currency'],
    Iran: ['Iran', 'ايران', 'Iranian rial', 'Islamic Republic of Iran'],
    'South Sudan': ['South Sudan', 'جنوب السودان', 'South Sudanese pound'],
    'North Korea': ['North Korea'],
    Mali: ['مالي'],
    Samoa: ['Samoa'],
    Iceland: ['Iceland'],
  }).flatMap(([country, queries]) => queries.map((query) => [query, country]))
)('"%s" is %s, and matches no currency', (query, en) => {
  expect(searchCurrencies(query)).toMatchObject({ codes: [], otherCountry: { en } });
});

test("a half-typed name is taken for another country only where it spells that country's own", () => {
  const steps = Object.values(cldrTerms)
    .flat()
    .flatMap((term) => [...term].map((_, length) => term.slice(0, length + 1).trim()));
  const taken = [...new Set(steps)].filter((step) => searchCurrencies(step).otherCountry);
  expect(taken).toEqual(['ساموا', 'Niger', 'مالي']);
});
