const stock = jest.requireActual('expo-localization');

export const { getLocales } = stock;

// On a phone this is the zone that `Date` goes by, whereas Expo's stand-in always says New York.
export const getCalendars = () => [
  { ...stock.getCalendars()[0], timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
];
