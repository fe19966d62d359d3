import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(statement: string) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function createPostgresDatabase(serverUrl: string) {
  const name = `coachfit_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** A fresh data folder, mail folder and database: PostgreSQL if TEST_DATABASE_URL is set. */
export async function createStorage() {
  const folder = mkdtempSync(join(tmpdir(), 'coachfit-'));
  const { TEST_DATABASE_URL } = process.env;
  const postgres = TEST_DATABASE_URL ? await createPostgresDatabase(TEST_DATABASE_URL) : undefined;
  const env = {
    DATA_DIR: join(folder, 'data'),
    MAIL_DIR: join(folder, 'mail'),
    DATABASE_URL: postgres?.url,
  };

  /** Every mail sent so far, or those to one address, oldest first. */
  function mails(to?: string) {
    const names = existsSync(env.MAIL_DIR) ? readdirSync(env.MAIL_DIR).sort() : [];
    const all = names.map(name => {
      const raw = readFileSync(join(env.MAIL_DIR, name), 'utf8');
      const header = (field: string) =>
        raw.match(new RegExp(`^${field}:\\s+(.*)$`, 'm'))?.[1] ?? '';
      return { to: header('To'), subject: header('Subject'), raw };
    });
    return all.filter(mail => !to || mail.to === to);
  }

  return {
    folder,
    env,
    mails,
    latestCode(email: string) {
      const code = mails(email)
        .flatMap(({ subject }) => subject.match(/\d{6}/) ?? [])
        .at(-1);
      if (!code) throw new Error(`No code was mailed to ${email}.`);
      return code;
    },
    async remove() {
      await postgres?.drop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
