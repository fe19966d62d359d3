import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import nodemailer from 'nodemailer';
import { v7 as timeOrderedId } from 'uuid';
import type { Settings } from './settings';

// Short enough to answer before the app gives up on the request.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

function smtpMailer(url: string, from: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

function folderMailer(folder: string, from: string): Mailer {
  const transport = nodemailer.createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const { message } = await transport.sendMail({ ...mail, from });
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, `${timeOrderedId()}.eml`), message, { mode: 0o600 });
    },
  };
}

export function createMailer(settings: Settings): Mailer | null {
  const domain = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL).hostname : 'localhost';
  const from = settings.MAIL_FROM ?? `CoachFit <no-reply@${domain}>`;
  if (settings.SMTP_URL) return smtpMailer(settings.SMTP_URL, from);
  return settings.MAIL_DIR ? folderMailer(settings.MAIL_DIR, from) : null;
}
