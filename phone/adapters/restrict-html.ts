const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'none'";

/**
 * Prepends a policy that blocks every request, so that opening a document reveals nothing to its
 * author. A later policy in `html` can only tighten it. Links target a new window, which the view
 * refuses to open.
 */
export function restrictHtml(html: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<base target="_blank">
${html}`;
}
