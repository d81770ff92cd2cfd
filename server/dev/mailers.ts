import type { Mail, Mailer } from '../src/core/mail/mailer';

export const printingMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  },
};

export class RecordingMailer implements Mailer {
  mails: Mail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    this.mails.push(mail);
  }
}

/** Returns the sign-in code in the last of `mails` that went to `email`. */
export function findLatestCode(mails: Mail[], email: string): string {
  const code = mails.findLast((mail) => mail.to === email)?.text.match(/\d{6,}/)?.[0];
  if (code === undefined) throw new Error(`No sign-in code was sent to ${email}`);
  return code;
}
