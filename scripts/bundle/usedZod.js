const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');
const zod = require('zod/mini');

const SOURCE_FOLDERS = ['app', 'components', 'hooks', 'lib', 'providers', 'src'];

/** Writes a module with only the `z.…` that the app names. Metro would ship all 530 KB of zod. */
exports.writeUsedZod = (root) => {
  const mentioned = SOURCE_FOLDERS.flatMap((folder) =>
    readdirSync(join(root, folder), { recursive: true })
      .filter((file) => /\.tsx?$/.test(file))
      .flatMap(
        (file) => readFileSync(join(root, folder, file), 'utf8').match(/(?<=\bz\s*\.)\w+/g) ?? [],
      ),
  );
  const names = Object.keys(zod).filter((name) => mentioned.includes(name));
  const outfile = join(root, 'generated/zod/index.js');
  buildSync({
    stdin: { contents: `export { ${names} } from 'zod/mini';`, resolveDir: root },
    bundle: true,
    format: 'esm',
    outfile,
  });
  return outfile;
};
