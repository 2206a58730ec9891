// CLDR has no list of cities, but it names the city of each time zone.
import { z } from 'zod/v3';
import { readAt, valueAt } from './readCldr';

const MISLEADING_ZONES = [
  // Disputed places, whose country in CLDR does not settle what is spent there.
  'Asia/Famagusta',
  'Asia/Jerusalem',
  'Europe/Simferopol',
  // In one language they read as Spain's Córdoba, Turkey, Jounieh, Australia and China's Canton do.
  'America/Cordoba',
  'America/Grand_Turk',
  'America/Juneau',
  'Pacific/Easter',
  'Pacific/Enderbury',
  'Pacific/Truk',
];

const zoneSchema = z.object({ _alias: z.string().optional(), _region: z.string().optional() });

const zones = Object.entries(
  readAt(
    'cldr-bcp47/bcp47/timezone.json',
    ['keyword', 'u', 'tz'],
    z.record(z.union([zoneSchema, z.string()]))
  )
).flatMap(([key, zone]) => {
  if (typeof zone === 'string') return [];
  const [id = ''] = zone._alias?.split(' ') ?? [];
  // An id of three parts is a small town's, as America/North_Dakota/Center is.
  const isCity = id.split('/').length === 2 && !MISLEADING_ZONES.includes(id);
  return isCity ? [{ id, country: zone._region ?? key.slice(0, 2).toUpperCase() }] : [];
});

function cityNamesIn(language: string) {
  const names = readAt(
    `cldr-dates-full/main/${language}/timeZoneNames.json`,
    ['main', language, 'dates', 'timeZoneNames', 'zone'],
    z.unknown()
  );
  const name = z.string().optional();
  return (id: string) => name.parse(valueAt(names, [...id.split('/'), 'exemplarCity']));
}

const inEnglish = cityNamesIn('en');
const inArabic = cityNamesIn('ar');

/** CLDR leaves out a name that the id spells already. */
const spelledBy = (id: string) => id.replace(/.*\//, '').replaceAll('_', ' ');

/** A country's cities, each in English and then in Arabic. */
export const citiesOf = (country: string) =>
  zones
    .filter((zone) => zone.country === country)
    .flatMap(({ id }) => [inEnglish(id), inArabic(id)].map((name) => name ?? spelledBy(id)));
