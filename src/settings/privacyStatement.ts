export const PRIVACY_SUMMARY =
  'No account, no ads and no tracking. Your records are kept on this phone, and the app sends them nowhere.';

export const PRIVACY_PARAGRAPHS = [
  PRIVACY_SUMMARY,
  'A report or a backup leaves the phone only when you share it. A purchase is handled by your app store.',
  'On an iPhone, the phone’s own iCloud or computer backup includes your records, photos and reports.',
  'On Android, the app has no internet permission and cloud backup is off. Some phones still copy app data in a direct transfer to a new phone.',
];
