export const EMAIL_CODE_LENGTH = 8;
export const EMAIL_CODE_LIFETIME_MIN = 30;

/** Selects the wording of the mail. Any code proves that its holder reads the address, and serves both purposes. */
export const EMAIL_CODE_PURPOSES = ['signUp', 'passwordReset'] as const;
export type EmailCodePurpose = (typeof EMAIL_CODE_PURPOSES)[number];

export interface EmailCode {
  email: string;
  code: string;
}

export interface EmailCodeLink extends EmailCode {
  purpose: EmailCodePurpose;
}

// The scheme is registered in AndroidManifest.xml and Info.plist.
const LINK_PATTERN = /^gabarit:\/\/auth\/(\w+)\?code=(\d+)&email=([^&#]+)$/;

export function formatEmailCodeLink({purpose, email, code}: EmailCodeLink): string {
  return `gabarit://auth/${purpose}?code=${code}&email=${encodeURIComponent(email)}`;
}

/** Returns null for any other URL. */
export function parseEmailCodeLink(url: string): EmailCodeLink | null {
  const [, purposeText, code, encodedEmail] = LINK_PATTERN.exec(url) ?? [];
  const purpose = EMAIL_CODE_PURPOSES.find(knownPurpose => knownPurpose === purposeText);
  if (!purpose || !code || !encodedEmail) return null;
  try {
    return {purpose, code, email: decodeURIComponent(encodedEmail)};
  } catch {
    return null;
  }
}
