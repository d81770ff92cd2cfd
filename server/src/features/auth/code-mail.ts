import type { Locale } from '@atobanashi/contract/core/fields';
import { CODE_LIFETIME_MINUTES } from '@atobanashi/contract/features/auth';
import type { Mail } from '../../core/mail/mailer';

/** Others may see the inbox, so the mail says neither what the app is for nor whether an account exists. */
export function createCodeMail(to: string, code: string, locale: Locale): Mail {
  if (locale === 'en') {
    return {
      to,
      subject: 'Your Atobanashi code',
      text: `Your code is ${code}\n\nEnter it within ${CODE_LIFETIME_MINUTES} minutes, and do not share it with anyone.\nIf you did not ask for it, you can ignore this e-mail.\n`,
    };
  }
  return {
    to,
    subject: '【あとばなし】確認コード',
    text: `確認コード: ${code}\n\n${CODE_LIFETIME_MINUTES}分以内に入力してください。このコードは誰にも教えないでください。\nお心当たりがない場合は、このメールを破棄してください。\n`,
  };
}
