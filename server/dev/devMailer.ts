import type {Mail, Mailer} from '../src/mail/mailer';

export interface DevMailer extends Mailer {
  /** Newest first. */
  inbox: Mail[];
}

/** Keeps mails in memory instead of sending them. */
export function createDevMailer(): DevMailer {
  const inbox: Mail[] = [];
  return {
    inbox,
    sendMail(mail) {
      inbox.unshift(mail);
      return Promise.resolve();
    },
  };
}
