import { getCalendars, getLocales } from 'expo-localization';

// Intl cannot say this for a phone set to English in Brazil, say: it would answer as for the US.
const MONTH_FIRST = 'US AS FM GU MH MP PR UM VI CA PH CN TW JP KR KP MN HU LT'.split(' ');
const NOVEMBER_22_AT_13 = new Date(2030, 10, 22, 13);

/** For `setRegion`. A browser may name no region and never names its clock; then its language decides. */
export function deviceRegion() {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  const sample = (fields) =>
    NOVEMBER_22_AT_13.toLocaleString(languageTag, {
      calendar: 'gregory',
      numberingSystem: 'latn',
      ...fields,
    });
  return {
    monthFirst: regionCode
      ? MONTH_FIRST.includes(regionCode)
      : /11.*22/.test(sample({ month: 'numeric', day: 'numeric' })),
    hour12: !(uses24hourClock ?? sample({ hour: 'numeric' }).includes('13')),
  };
}
