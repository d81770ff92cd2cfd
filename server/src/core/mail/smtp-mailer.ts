import { createTransport, type Transporter } from 'nodemailer';
import type { Config } from '../config';
import type { Mailer } from './mailer';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Returns a transport that requires TLS unless the relay is on loopback. It connects for each mail. */
export function createSmtpTransport(smtpUrl: string): Transporter {
  const isLoopback = LOOPBACK_HOST_PATTERN.test(new URL(smtpUrl).hostname);
  return createTransport({
    url: smtpUrl,
    requireTLS: !isLoopback,
    // A local relay usually offers STARTTLS with a self-signed certificate, which would fail.
    ignoreTLS: isLoopback,
  });
}

export function createSmtpMailer({
  smtpUrl,
  smtpTimeoutMs,
  mailFrom,
}: Pick<Config, 'smtpUrl' | 'smtpTimeoutMs' | 'mailFrom'>): Mailer {
  const transport = createSmtpTransport(smtpUrl);
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({
        from: mailFrom,
        // An address object is never parsed as a list of recipients.
        to: { name: '', address: to },
        subject,
        text,
        // One deadline for the whole exchange, because every received byte restarts an idle timeout.
        signal: AbortSignal.timeout(smtpTimeoutMs),
      });
    },
  };
}
