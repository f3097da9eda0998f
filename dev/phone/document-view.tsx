import { restrictHtml } from '@app/phone/adapters/restrict-html.ts';
import type { DocumentViewProps } from '@app/phone/ports.ts';
import type { ReactNode } from 'react';

/** A fully sandboxed frame stands in for the web view. */
export function DocumentView({ html, accessibilityLabel }: DocumentViewProps): ReactNode {
  return (
    <iframe
      sandbox=""
      srcDoc={restrictHtml(html)}
      title={accessibilityLabel}
      style={{ flex: 1, border: 0, background: 'white' }}
    />
  );
}
