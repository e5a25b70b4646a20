// Builds the bundled data in `generated/`: one job a file in `scripts/content/`, redone when stale.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

export interface ContentJob {
  /** Project files, besides the job and the lockfile, that shape the output. */
  inputs?: string[];
  /** Fills the empty folder. 'partial' keeps the output but tries again on the next run. */
  build(folder: string): Promise<void | 'partial'> | void | 'partial';
}

async function runWhenStale(file: string) {
  const source = join('scripts/content', file);
  const { job } = (await import(`./content/${file}`)) as { job: ContentJob };
  const folder = join('generated', basename(file, '.ts'));
  const stampFile = join(folder, '.stamp');
  const stamp = [source, 'package-lock.json', ...(job.inputs ?? [])]
    .reduce((hash, input) => hash.update(readFileSync(input)), createHash('sha256'))
    .digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  if ((await job.build(folder)) !== 'partial') writeFileSync(stampFile, stamp);
}

Promise.all(
  readdirSync('scripts/content')
    .filter((file) => file.endsWith('.ts'))
    .map(runWhenStale),
).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
