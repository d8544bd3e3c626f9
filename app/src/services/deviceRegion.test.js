import { getCalendars, getLocales } from 'expo-localization';
import { deviceRegion } from './deviceRegion.js';

test.each([
  ['en-US', 'US', false, { monthFirst: true, hour12: true }],
  ['en-US', 'US', true, { monthFirst: true, hour12: false }],
  ['en-US', 'BR', true, { monthFirst: false, hour12: false }],
  ['en-AU', 'AU', null, { monthFirst: false, hour12: true }],
  ['de', null, null, { monthFirst: false, hour12: false }],
  ['ko', null, null, { monthFirst: true, hour12: true }],
  ['fa', null, null, { monthFirst: true, hour12: false }],
])('%s in %s, 24-hour clock %s', (languageTag, regionCode, uses24hourClock, habits) => {
  getLocales.mockReturnValueOnce([{ languageTag, regionCode }]);
  getCalendars.mockReturnValueOnce([{ uses24hourClock }]);
  expect(deviceRegion()).toEqual(habits);
});
