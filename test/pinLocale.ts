const SystemDateTimeFormat = Intl.DateTimeFormat;

// Node reads its default locale at start-up, so the tests set it here to get the same dates anywhere.
Intl.DateTimeFormat = function createDateTimeFormat(locale = 'en-US', options) {
  return new SystemDateTimeFormat(locale, options);
};
