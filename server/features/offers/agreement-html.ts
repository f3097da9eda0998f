import type { Language } from '@app/core/text/define-text.ts';
import sanitizeHtml from 'sanitize-html';
import { getTranslator } from '../../translator.ts';

/** Keeps text and structure. A saved file is opened outside the app, where no web view restricts it. */
const SANITIZE_OPTIONS: sanitizeHtml.IOptions = {
  allowedTags: sanitizeHtml.defaults.allowedTags.filter((tag) => tag !== 'a'),
  allowedAttributes: {
    ol: ['start', 'type'],
    li: ['value'],
    td: ['colspan', 'rowspan'],
    th: ['colspan', 'rowspan'],
  },
  nonTextTags: ['script', 'style', 'textarea', 'option', 'xmp', 'title'],
};

const DOCUMENT_HEAD = `<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  html { color-scheme: light dark; background: Canvas; color: CanvasText }
  body { margin: 16px; font: 16px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { font-size: 22px }
  h2 { font-size: 18px }
  pre { white-space: pre-wrap }
  table { border-collapse: collapse }
  td, th { border: 1px solid GrayText; padding: 4px 8px }
</style>`;

export function buildAgreementDocument(lenderHtml: string, language: Language): string {
  return `<!doctype html>
<html lang="${language}">
<head>
${DOCUMENT_HEAD}
<title>${getTranslator(language, 'offers')('agreement.title')}</title>
</head>
<body>
${sanitizeHtml(lenderHtml, SANITIZE_OPTIONS)}
</body>
</html>`;
}
