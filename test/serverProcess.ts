import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { signInByEmail } from './signInFlow';

type Environment = Record<string, string | undefined>;

/** Bundles the command as a release does, into a folder from which its dependencies resolve. */
export function bundleServer() {
  const cache = resolve('node_modules/.cache');
  mkdirSync(cache, { recursive: true });
  const folder = mkdtempSync(join(cache, 'server-'));
  const outfile = join(folder, 'server/cli.mjs');
  const entryPoints = ['server/cli.ts'];
  buildSync({
    entryPoints,
    outfile,
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });

  function launch(args: string[], environment: Environment) {
    const env = { PORT: '0', ...environment } as unknown as NodeJS.ProcessEnv;
    const child = spawn(process.execPath, [outfile, ...args], { env });
    const exited = once(child, 'close').then(([status]) => status as number | null);
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    return { child, exited, output: () => output };
  }

  /** Starts the server, on a free port unless one is given, and waits until it is ready. */
  async function serve(environment: Environment) {
    const { child, exited, output } = launch([], environment);
    const crashed = exited.then(() => new Error(`The server stopped: ${output()}`));

    async function printed(pattern: RegExp, from = 0): Promise<string> {
      for (;;) {
        const match = pattern.exec(output().slice(from));
        if (match) return match[1] ?? '';
        const outcome = await Promise.race([once(child.stdout, 'data'), crashed]);
        if (outcome instanceof Error) throw outcome;
      }
    }

    const url = `http://127.0.0.1:${await printed(/running at .*:(\d+)\)?\n/)}`;
    return {
      url,
      pid: child.pid,
      output,
      signIn(email: string) {
        const from = output().length;
        return signInByEmail(url, email, () => printed(/Sign-in code for \S+: (\d{6})\n/, from));
      },
      stop(signal: NodeJS.Signals = 'SIGTERM') {
        child.kill(signal);
        return exited;
      },
    };
  }

  return {
    launch,
    serve,
    async run(args: string[], environment: Environment = {}) {
      const { exited, output } = launch(args, environment);
      return { status: await exited, output: output() };
    },
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
