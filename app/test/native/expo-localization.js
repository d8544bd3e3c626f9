export const getLocales = jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB' }]);
export const getCalendars = jest.fn(() => [{ uses24hourClock: true }]);
