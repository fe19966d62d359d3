// npm runs scripts from the package's folder. Paths on the command line mean the caller's folder.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../server/src/cli/main');

export {};
