import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a package's command line without blocking, so that this process can serve it files. */
export async function runTool(entry: string, words: string[], env: NodeJS.ProcessEnv) {
  const tool = spawn(process.execPath, [require.resolve(entry), ...words], {
    env,
    stdio: 'inherit',
  });
  const stop = () => tool.kill();
  process.once('SIGTERM', stop);
  const [code] = await once(tool, 'exit');
  process.off('SIGTERM', stop);
  // The tool has already said what went wrong.
  if (code !== 0) process.exit(code ?? 1);
}
