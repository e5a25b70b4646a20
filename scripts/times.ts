// `npm run -s times`: answers each line of JSON with that day's times. See docs/prayer-times.md.
import { createInterface } from 'node:readline';
import { answerLine } from './times/answerLine';

// A reader that has seen enough, such as `head`, is no fault.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  if (line.trim()) process.stdout.write(`${JSON.stringify(answerLine(line))}\n`);
});
