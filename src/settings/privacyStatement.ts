export const PRIVACY_SUMMARY =
  'No account, no ads and no tracking. Your records are kept on this phone, and the app sends them nowhere.';
