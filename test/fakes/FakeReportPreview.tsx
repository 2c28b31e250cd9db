import { Text } from 'react-native';

import { extractText } from '../reportFixtures';

/** Shows the text of the document. */
export function FakeReportPreview({ html, label }) {
  return <Text aria-label={label}>{extractText(html)}</Text>;
}
