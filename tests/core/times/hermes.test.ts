import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { transformSync } from '@babel/core';
import asyncToGenerator from '@babel/plugin-transform-async-to-generator';
import blockScoping from '@babel/plugin-transform-block-scoping';
import classes from '@babel/plugin-transform-classes';
import unicodeRegex from '@babel/plugin-transform-unicode-regex';
import { buildSync } from 'esbuild';
import { sample } from './hermesSample';

// The package has no build for Linux on Arm.
const BINARY = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
}[`${process.platform} ${process.arch}`];

function runOnHermes(contents) {
  const [bundle] = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    target: 'es2019',
    write: false,
  }).outputFiles;
  // This Hermes is older than React Native's: it has no classes and no block scope.
  const { code } = transformSync(bundle.text, {
    configFile: false,
    compact: true,
    plugins: [classes, blockScoping, asyncToGenerator, unicodeRegex],
  });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    writeFileSync(join(folder, 'sample.js'), code);
    return execFileSync(
      require.resolve(`hermes-engine-cli/${BINARY}`),
      ['-w', join(folder, 'sample.js')],
      {
        encoding: 'utf8',
        maxBuffer: 1 << 24,
      },
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}

(BINARY ? test : test.skip)('the Hermes VM gives the same answers as Node', () => {
  const onHermes = JSON.parse(
    runOnHermes(`import { sample } from './hermesSample'; print(sample());`),
  );
  expect(onHermes.match.outcome).toBe('matched');
  expect(onHermes).toEqual(JSON.parse(sample()));
});
