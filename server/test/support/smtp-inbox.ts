import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { Mail } from '../../src/core/mail/mailer';

/** Starts an SMTP server on a free loopback port, which collects what it receives in `mails`. */
export async function startSmtpInbox(options: SMTPServerOptions = {}) {
  const mails: Mail[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    // Accepts old carrier addresses, as the carriers' own servers do.
    ...{ lenientAddressParsing: true },
    async onData(stream, session, callback) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      for (const { address } of session.envelope.rcptTo)
        mails.push({ to: address.replaceAll('"', ''), subject, text });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
