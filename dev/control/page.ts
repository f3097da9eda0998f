import { CONSOLE_PATH } from '@app/core/api/staff.ts';
import { html, raw } from 'hono/html';
import { PERSONAS } from '../stand-ins/bureau/personas.ts';
import type { InboxMessage } from '../stand-ins/inbox.ts';
import { ACCEPTANCE_CHECKS } from './acceptance-checks.ts';
import { listControls, type Control, type ControlRow, type ControlTargets } from './controls.ts';
import { SAMPLE_UPLOADS } from './sample-uploads.ts';

const MAX_SHOWN_MESSAGES = 30;

type Html = ReturnType<typeof html>;

const STYLE = `
  body { font: 15px/1.45 system-ui, sans-serif; color: #12211f; margin: 0; }
  body:has(main) { background: #f5f7f6; padding: 8px 24px 64px; }
  main { display: grid; gap: 0 16px; grid-template-columns: repeat(auto-fit, minmax(340px, 1fr)); }
  section { background: #fff; border: 1px solid #dde4e1; border-radius: 16px; padding: 16px; margin-bottom: 16px; }
  h1 { font-size: 22px; } h2 { font-size: 17px; margin: 0 0 8px; } a { color: #0b6b5d; }
  small { color: #55635f; display: block; } p { margin: 0 0 10px; } ol, ul { margin: 0; padding-left: 24px; }
  form, form div { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
  form { padding: 8px 0; border-top: 1px solid #dde4e1; }
  form span { flex: 1 0 140px; }
  output:not(:empty) { position: fixed; left: 24px; bottom: 24px; max-width: 40vw; padding: 10px 16px; border-radius: 12px; background: #12211f; color: #fff; }
  button { font: inherit; color: #0b6b5d; background: none; border: 1px solid; border-radius: 12px; padding: 5px 12px; cursor: pointer; }
  button::first-letter { text-transform: uppercase; }
  button[aria-pressed='true'] { background: #0b6b5d; color: #fff; }
  iframe { border: 0; width: 100%; height: 220px; }
`;

function renderDocument(body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>Control page</title>
      ${raw(`<style>${STYLE}</style>`)} ${body}
    </html>`;
}

function getSectionId(title: string): string {
  return title.toLowerCase().replaceAll(' ', '-');
}

function renderSection(title: string, content: Html | Html[]): Html {
  return html`<section id="${getSectionId(title)}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

function renderButton({ label, isActive }: Control): Html {
  const pressedAttribute = isActive === undefined ? '' : raw(`aria-pressed="${isActive}"`);
  return html`<button name="label" value="${label}" ${pressedAttribute}>${label}</button>`;
}

/** The fragment survives the redirect, so the page returns to the section. */
function renderRow({ name, detail, controls }: ControlRow, sectionTitle: string): Html {
  return html`<form method="post" action="/#${getSectionId(sectionTitle)}" aria-label="${name}">
    <input type="hidden" name="row" value="${name}" />
    <span>${name}<small>${detail}</small></span>
    <div>${controls.map(renderButton)}</div>
  </form>`;
}

export function renderInbox(messages: InboxMessage[]): Html {
  const items = messages
    .slice(-MAX_SHOWN_MESSAGES)
    .toReversed()
    .map(
      ({ channel, recipient, text, receivedAt }) =>
        html`<p>
          <small>${receivedAt.toLocaleTimeString()} · ${channel} to ${recipient}</small>${text}
        </p>`,
    );
  return renderDocument(html`${items.length > 0 ? items : 'Codes and mails will appear here.'}`);
}

export function renderControlPage(targets: ControlTargets, notice: string | undefined): Html {
  const controlSections = Object.entries(listControls(targets)).map(([title, rows]) =>
    renderSection(
      title,
      rows.length > 0
        ? rows.map((row) => renderRow(row, title))
        : html`<small>None yet. Reload to look again.</small>`,
    ),
  );
  const borrowers = Object.values(PERSONAS).map(
    ({ mobile, profile, description }) =>
      html`<p>
        <b>${mobile.slice(-10)}</b> · ${profile.fullName} · PAN ${profile.pan}<small
          >${description}</small
        >
      </p>`,
  );
  const files = [...SAMPLE_UPLOADS.keys()].map(
    (name) => html`<li><a href="/files/${name}" download>${name}</a></li>`,
  );
  return renderDocument(html`
    <h1>Control page</h1>
    <p>
      <a href="${targets.phone.browserUrl}" target="app">Open the app</a> ·
      <a href="${targets.environment.apiUrl}${CONSOLE_PATH}" target="console"
        >Open the operations console</a
      >
      <output>${notice}</output>
    </p>
    <main>
      <div>
        ${renderSection('Inbox', html`<iframe src="/inbox" title="Inbox"></iframe>`)}
        ${renderSection('Sample borrowers', borrowers)}
        ${renderSection(
          'Sample files',
          html`<ul>
            ${files}
          </ul>`,
        )}
        ${renderSection(
          'Acceptance checks',
          html`<ol>
            ${ACCEPTANCE_CHECKS.map((check) => html`<li>${check}</li>`)}
          </ol>`,
        )}
      </div>
      <div>${controlSections}</div>
    </main>
  `);
}
