/** Older names that people still use, by the search key of today's name. */
const FORMER_CITY_NAMES: Readonly<Record<string, readonly string[]>> = {
  bengaluru: ['Bangalore'],
  delhi: ['New Delhi'],
  gurugram: ['Gurgaon'],
  mumbai: ['Bombay'],
  pune: ['Poona'],
};

/** Text without its letter case, spacing or punctuation, for comparing place names. */
export const placeKey = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

export function namesOfCity(city: string): string[] {
  const former = Object.entries(FORMER_CITY_NAMES).find(([key]) => key === placeKey(city))?.[1];
  return [city, ...(former ?? [])];
}

/** The one of `cities` that the typed name means. */
export function matchCity(typed: string, cities: readonly string[]): string | undefined {
  return cities.find((city) => namesOfCity(city).some((name) => placeKey(name) === placeKey(typed)));
}
