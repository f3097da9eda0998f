import { html, raw } from 'hono/html';

/** The provider reports an address that starts with this as not verified. */
export const UNVERIFIED_EMAIL_PREFIX = 'unverified';

const STYLE = `
  body { font: 16px/1.5 system-ui, sans-serif; color: #1c2330; background: #eef1f6; }
  main { max-width: 380px; margin: 12vh auto; padding: 8px 28px 16px; background: #fff; border-radius: 12px; }
  h1 { font-size: 20px; } small { color: #515b6b; }
  form { display: grid; gap: 6px; margin: 12px 0; }
  input, button { font: inherit; padding: 8px 12px; border: 1px solid #7a8494; border-radius: 8px; }
  button { background: #eef1f6; cursor: pointer; }
`;

export function renderSignInPage(knownEmails: string[]): ReturnType<typeof html> {
  const shortcuts = knownEmails.map(
    (email) =>
      html`<form method="post"><button name="email" value="${email}">${email}</button></form>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <title>Stand-in identity provider</title>
      ${raw(`<style>${STYLE}</style>`)}
      <main>
        <h1>Stand-in identity provider</h1>
        <p>Choose who to sign in as. There is no password.</p>
        ${shortcuts}
        <form method="post">
          <label for="email">Another e-mail address</label>
          <input id="email" name="email" type="email" required />
          <small>One that starts with “${UNVERIFIED_EMAIL_PREFIX}” counts as not verified.</small>
          <button>Continue</button>
        </form>
      </main>
    </html>`;
}
