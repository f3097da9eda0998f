// The `html` tag escapes every interpolated value.
import type { DocumentBlock } from '@app/core/document.ts';
import { html } from 'hono/html';
import type { PageRecord } from './section.ts';

type Markup = ReturnType<typeof html>;

export const PAGE_HEAD = `
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
  <style>
    :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
    body { max-width: 44rem; margin: auto; padding: 1rem; overflow-wrap: anywhere }
    h1 { font-size: 1.5rem }
    h2, h3 { margin: 0 0 .25rem; font-size: 1rem }
    h3 { margin-top: .75rem; padding-top: .75rem; border-top: 1px solid #8884 }
    summary { padding: .65rem 0; font-weight: 700; cursor: pointer }
    body > p { margin-bottom: 1rem }
    body > details { border-top: 1px solid #8886 }
    body > details > summary { color: light-dark(#0B6B5D, #6FD3C0); font-size: 1.125rem }
    article { margin-bottom: .5rem; padding: .75rem; border-radius: .75rem; background: #8881 }
    article:has(details) { padding-block: .25rem }
    dl, dd, p { margin: 0 }
    dl > div { display: flex; gap: 1rem; padding: .2rem 0 }
    dt { flex: 0 0 48% }
    dt, small { opacity: .75 }
    dd, p { white-space: pre-line }
    table { width: 100%; font-size: .8125rem; text-align: right; overflow-wrap: normal }
  </style>`;

// Prettier would add line breaks inside the elements, which `white-space: pre-line` shows.
// prettier-ignore
function renderBlock(block: DocumentBlock): Markup {
  switch (block.kind) {
    case 'heading':
      return html`<h3>${block.text}</h3>`;
    case 'paragraph':
      return html`<p>${block.text}</p>`;
    case 'note':
      return html`<p><small>${block.text}</small></p>`;
    case 'facts': {
      const rows = block.rows.map(({ label, value }) => html`<div><dt>${label}</dt><dd>${value}</dd></div>`);
      return html`<dl>${rows}</dl>`;
    }
    case 'table': {
      const header = block.header.map((text) => html`<th>${text}</th>`);
      const rows = block.rows.map((cells) => html`<tr>${cells.map((text) => html`<td>${text}</td>`)}</tr>`);
      return html`<table><tr>${header}</tr>${rows}</table>`;
    }
  }
}

export function renderRecord({ title, isCollapsed, blocks }: PageRecord): Markup {
  const content = blocks.map(renderBlock);
  if (!isCollapsed) return html`<article>${title && html`<h2>${title}</h2>`}${content}</article>`;
  return html`<article>
    <details>
      <summary>${title}</summary>
      ${content}
    </details>
  </article>`;
}
