import { ARABIC_NAMES } from '../model/arabicNames';
import { CURRENCIES, CURRENCY_CODES } from '../model/catalogue';
import cldrCities from '../model/cldrCities.json';
import cldrOtherCountries from '../model/cldrOtherCountries.json';
import cldrTerms from '../model/cldrTerms.json';
import { DESTINATIONS } from '../model/destinations';
import { EVERYDAY_TERMS, OTHER_COUNTRY_NAMES } from '../model/everydayTerms';
import { linesOf } from './searchLines';

// All of this is built as the module is first used, which is by the first search.

export interface Entry {
  /** Those of `names` that are its very own. */
  ownNames: string;
  names: string;
  cities: string;
}

export const CARRIED = CURRENCY_CODES.map((code) => {
  const { name, plural } = CURRENCIES[code];
  const everyday = EVERYDAY_TERMS[code] ?? [];
  const ownNames = linesOf([code, name, `${name} ${plural}`, ARABIC_NAMES[code], ...everyday]);
  const destinations = DESTINATIONS[code].join(', ').split(', ');
  return {
    code,
    ownNames,
    names: ownNames + linesOf(cldrTerms[code]),
    cities: linesOf([...cldrCities[code], ...destinations]),
  };
});

/** The countries that use none of the 60. */
export const OTHER_COUNTRIES = Object.entries(cldrOtherCountries).map(([region, country]) => {
  const { name, terms, codes, cities } = country;
  const ownNames = linesOf([name.en, name.ar, ...terms, ...(OTHER_COUNTRY_NAMES[region] ?? [])]);
  return { name, ownNames, names: ownNames + linesOf(codes), cities: linesOf(cities) };
});

/** All that they are called, so that most searches rule them out in one step. */
export const OTHER_COUNTRIES_LINES = OTHER_COUNTRIES.map(
  ({ ownNames, cities }) => ownNames + cities
).join('');
