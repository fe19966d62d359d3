import { existsSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { wholeNumberField } from '@coachfit/core';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

export const MIN_SECRET_LENGTH = 32;

export const wholeNumberSetting = (min: number, max: number) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).pipe(wholeNumberField(min, max, message));
};

export const webAddressSetting = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with https:// or http://' })
  .overwrite(url => url.replace(/\/+$/, ''));

const folderSetting = z.string().overwrite(path => resolve(path));
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** `dist/web` in the package that this code runs from, whether as source or as a bundle. */
function builtWebDir(from = dirname(fileURLToPath(import.meta.url))): string {
  const isPackageRoot = ['package.json', 'dist'].every(name => existsSync(join(from, name)));
  const isTop = dirname(from) === from;
  return isPackageRoot || isTop ? join(from, 'dist', 'web') : builtWebDir(dirname(from));
}

export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumberSetting(0, 65_535).default(3000),
  DATA_DIR: folderSetting.prefault('data'),
  BACKUP_DIR: folderSetting.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be left unset for SQLite')
    .optional(),
  PUBLIC_URL: webAddressSetting.optional(),
  WEB_DIR: folderSetting.default(() => builtWebDir()),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_DIR: folderSetting.optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SECRET_KEY: z
    .string()
    .min(MIN_SECRET_LENGTH, `must be at least ${MIN_SECRET_LENGTH} characters long`)
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      list => list.split(',').every(each => proxyAddress.safeParse(each.trim()).success),
      'must be IP addresses or ranges, separated by commas',
    )
    .optional(),
  CODE_REQUESTS_PER_MINUTE: wholeNumberSetting(1, 1_000_000).default(30),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** Reads settings from the environment, where an empty variable counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => [...path, message].join(' '));
  throw new Error(`Check the settings: ${problems.join('; ')}.`);
}
