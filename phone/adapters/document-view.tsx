import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';
import type { DocumentViewProps } from '../ports.ts';
import { restrictHtml } from './restrict-html.ts';

export function DocumentView({ html, accessibilityLabel }: DocumentViewProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html: restrictHtml(html) }}
      // The library hands an origin outside this list to the system browser, without asking.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      setSupportMultipleWindows={false}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      incognito
    />
  );
}
