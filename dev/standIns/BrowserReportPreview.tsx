import { useState } from 'react';
import { View } from 'react-native';

import type { ReportPreviewProps } from '../../src/services/reportPreview';

/** Fits the document's viewport to the frame, as a phone's WebView does. A double click replaces the pinch. */
export function BrowserReportPreview({ html, label }: ReportPreviewProps) {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const viewportWidth = Number(/<meta name="viewport" content="width=(\d+)/.exec(html)?.[1]);
  const pageHeight = Number(/\.page \{[^}]* height: (\d+)px/.exec(html)?.[1]);
  const scale = isZoomed ? 1 : Math.min(1, frame.width / viewportWidth);

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <div
        role="group"
        aria-label="Zoomable page"
        tabIndex={0}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
        style={{ position: 'absolute', inset: 0, display: 'flex', overflow: 'auto' }}
      >
        <div
          style={{
            flex: 'none',
            margin: 'auto',
            overflow: 'hidden',
            width: viewportWidth * scale,
            height: pageHeight * scale,
          }}
        >
          <iframe
            title={label}
            srcDoc={html}
            width={viewportWidth}
            height={pageHeight}
            style={{ border: 0, pointerEvents: 'none', transform: `scale(${scale})`, transformOrigin: '0 0' }}
          />
        </div>
      </div>
    </View>
  );
}
