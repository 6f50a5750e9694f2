import type { Email } from './email-sender';

export type EmailSection =
  | { kind: 'paragraph'; text: string }
  | { kind: 'code'; label: string; value: string }
  | { kind: 'row'; label: string; value: string; detail?: string; isEmphasized?: boolean };

interface EmailContent {
  to: string;
  subject: string;
  heading: string;
  sections: EmailSection[];
}

const FOOTER_TEXT = 'Takewell. Local takeout, no hidden fees.';

/** Returns a branded e-mail with equivalent text and HTML parts. Every value is escaped. */
export function renderEmail({ to, subject, heading, sections }: EmailContent): Email {
  const text = [heading, ...sections.map(renderTextSection), FOOTER_TEXT].join('\n\n');
  const html = `<!doctype html>
<html lang="en"><body style="margin:0;padding:24px 12px;background:#EFEEEC;color:#1A1A1A;font:16px/22px Manrope,Helvetica,Arial,sans-serif">
<div style="max-width:440px;margin:0 auto;padding:28px;border-radius:28px;background:#FFFFFF">
<div style="color:#D24000;font-size:20px;font-weight:800">Takewell</div>
<h1 style="margin:20px 0 12px;font-size:24px;line-height:30px">${escapeHtml(heading)}</h1>
${sections.map(renderHtmlSection).join('\n')}
</div>
<p style="color:#666666;font-size:12px;text-align:center">${FOOTER_TEXT}</p>
</body></html>`;
  return { to, subject, text, html };
}

function renderTextSection(section: EmailSection): string {
  switch (section.kind) {
    case 'paragraph':
      return section.text;
    case 'code':
      return `${section.label}: ${section.value}`;
    case 'row':
      return `${section.label}: ${section.value}${section.detail ? `\n${section.detail}` : ''}`;
  }
}

function renderHtmlSection(section: EmailSection): string {
  switch (section.kind) {
    case 'paragraph':
      return `<p style="margin:12px 0">${escapeHtml(section.text)}</p>`;
    case 'code':
      return `<div style="margin:16px 0;padding:16px;border-radius:20px;background:#FFF1E8">
<div style="color:#B33600;font-size:14px;font-weight:700">${escapeHtml(section.label)}</div>
<div style="font-size:32px;line-height:42px;font-weight:800;letter-spacing:4px">${escapeHtml(section.value)}</div>
</div>`;
    case 'row':
      return `<table role="presentation" width="100%" style="font-weight:${section.isEmphasized ? 800 : 500}"><tr valign="top">
<td>${escapeHtml(section.label)}<div style="color:#666666;font-size:14px">${escapeHtml(section.detail ?? '')}</div></td>
<td align="right">${escapeHtml(section.value)}</td>
</tr></table>`;
  }
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
