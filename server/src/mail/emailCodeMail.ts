import {formatCode} from '@domain/accountRules';
import {EMAIL_CODE_LIFETIME_MIN, formatEmailCodeLink, type EmailCodeLink} from '@domain/emailCode';
import type {Locale} from '@domain/locale';
import {createTranslator} from '../translator';
import type {Mail} from './mailer';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Some mail apps disable links with an app's scheme, so with `publicUrl` the link leads through `openEmailLink`. */
export function getMailLink(emailCode: EmailCodeLink, locale: Locale, publicUrl: string | undefined): string {
  if (!publicUrl) return formatEmailCodeLink(emailCode);
  const query = new URLSearchParams({...emailCode, locale});
  return `${publicUrl.replace(/\/$/, '')}/auth/email-link?${query.toString()}`;
}

export function composeEmailCodeMail(emailCode: EmailCodeLink, locale: Locale, link: string): Mail {
  const t = createTranslator(locale);
  const subject = t(`mail.${emailCode.purpose}.subject`);
  const instruction = t('mail.instruction');
  const code = formatCode(emailCode.code);
  const footnote = t('mail.footnote', {minutes: EMAIL_CODE_LIFETIME_MIN});

  return {
    to: emailCode.email,
    subject,
    text: [subject, instruction, code, link, footnote].join('\n\n'),
    // Mail clients ignore style sheets, so the styles are inline.
    html: `<!doctype html>
<html lang="${locale}">
<head><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px;background:#F3F6FA;color:#14213A;font:16px/22px Roboto,Arial,sans-serif">
<div style="max-width:440px;margin:auto;overflow:hidden;border-radius:24px;background:#FFFFFF">
  <div style="padding:20px 24px;background:#0F2A5C;color:#FFFFFF;font-size:22px;font-weight:900">${escapeHtml(t('common.appName'))}</div>
  <div style="padding:24px">
    <h1 style="margin:0;font-size:22px;line-height:28px">${escapeHtml(subject)}</h1>
    <p>${escapeHtml(instruction)}</p>
    <p style="padding:20px;border-radius:16px;background:#E6EEFE;font-size:32px;font-weight:900;letter-spacing:3px;text-align:center">${code}</p>
    <a href="${escapeHtml(link)}" style="display:block;padding:17px;border-radius:16px;background:#1557E5;color:#FFFFFF;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(t('mail.openApp'))}</a>
    <p style="margin-bottom:0;color:#586780;font-size:14px">${escapeHtml(footnote)}</p>
  </div>
</div>
</body>
</html>`,
  };
}
