import escapeHtml from 'escape-html';

/** The app's own dark colours. Mail programs drop style sheets, so each element carries its style. */
export const COLORS = {
  page: '#020617',
  card: '#0F172A',
  strong: '#F8FAFC',
  text: '#E2E8F0',
  faint: '#94A3B8',
  link: '#60A5FA',
  button: '#4F46E5',
  fair: '#FBBF24',
  poor: '#F87171',
};

export const button = `display:inline-block;margin-top:8px;padding:12px 16px;border:0;border-radius:8px;background:${COLORS.button};color:${COLORS.strong};font:inherit;font-weight:600;text-decoration:none`;

/** A mail, or a page that a mail links to. `content` must be escaped already. */
export const htmlDocument = (heading: string, content: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;background:${COLORS.page}">
<div style="background:${COLORS.page};color:${COLORS.text};font:16px/1.45 Inter,Helvetica,Arial,sans-serif">
<div role="main" style="max-width:520px;margin:0 auto;padding:24px 16px;overflow-wrap:anywhere">
<p style="margin:0 0 4px;font-size:13px;color:${COLORS.faint}">Stargazing Forecast</p>
<h1 style="margin:0 0 16px;font-size:24px;line-height:1.25;color:${COLORS.strong}">${escapeHtml(heading)}</h1>
${content}
</div>
</div>
</body>
</html>
`;
