import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { ReportPreviewProps } from '../reportPreview';

/** iOS asks for permission to load the document itself under this URL. */
const DOCUMENT_URL = 'about:blank';
/** WebView hands a URL outside this list to the system browser, without calling `onShouldStartLoadWithRequest`. */
const ALL_ORIGINS = ['*'];

/** Shows the HTML that the PDF was rendered from, because Android's WebView cannot show a PDF. */
export function PhoneReportPreview({ html, label }: ReportPreviewProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
      dataDetectorTypes={['none']}
      allowsLinkPreview={false}
      scalesPageToFit
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
