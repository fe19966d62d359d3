import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { installed, ROOT } from './paths';

/** A program and its arguments. */
export type Command = [string, ...string[]];

interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

const NO_PHONING_HOME = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** An installed package's command line, run by this Node so that no shell is needed. */
export function tool(packageName: string, args: string[], binName = packageName): Command {
  const { bin } = JSON.parse(readFileSync(installed(packageName, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  const script = typeof bin === 'string' ? bin : bin[binName];
  if (!script) throw new Error(`${packageName} has no command named ${binName}.`);
  return [process.execPath, installed(packageName, script), ...args];
}

function start([program, ...args]: Command, stdio: 'inherit' | 'pipe', options: RunOptions) {
  const env = { ...process.env, ...NO_PHONING_HOME, ...options.env };
  return spawn(program, args, { cwd: options.cwd ?? ROOT, env, stdio });
}

/** Runs a command with its output on show, and throws if it fails. */
export async function run(command: Command, options: RunOptions = {}): Promise<void> {
  const [code] = await once(start(command, 'inherit', options), 'close');
  if (code !== 0) throw new Error(`Failed: ${command.join(' ')}`);
}

/** Runs a command quietly and returns what it printed. A failure's message carries the output. */
export async function capture(command: Command, options: RunOptions = {}): Promise<string> {
  const child = start(command, 'pipe', options);
  let output = '';
  let errors = '';
  child.stdout?.setEncoding('utf8').on('data', text => (output += text));
  child.stderr?.setEncoding('utf8').on('data', text => (errors += text));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}${errors}Failed: ${command.join(' ')}`);
  return output;
}

/** Runs a script's body, reporting a failure by its message alone. */
export async function main(body: () => Promise<void>): Promise<void> {
  try {
    await body();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
