// Checks the output of `npm run export:native`: no development or test module, and a bounded bytecode size.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(import.meta.dirname, '..', 'dist', 'native');
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 5_500_000;

/** Source map paths are relative to the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

async function readJson(filePath) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function readBundle(relativePath) {
  const bundlePath = path.join(EXPORT_DIRECTORY, relativePath);
  const { size } = await stat(bundlePath);
  const { sources } = await readJson(`${bundlePath}.map`);
  return { bundlePath, size, sources };
}

function getBundleErrors({ bundlePath, size, sources }) {
  const errors = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `bundle contains the development module ${source}`);

  if (!sources.includes(ENTRY_SOURCE)) {
    errors.push(`source map does not list the production entry point ${ENTRY_SOURCE}`);
  }
  if (path.extname(bundlePath) !== '.hbc') {
    errors.push(`${bundlePath} is not Hermes bytecode`);
  }
  if (size > MAX_BYTECODE_BYTES) {
    errors.push(`bytecode size ${size} exceeds MAX_BYTECODE_BYTES ${MAX_BYTECODE_BYTES}`);
  }
  return errors;
}

const { fileMetadata } = await readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundle = await readBundle(fileMetadata[platform].bundle);
  console.log(
    `${platform}: ${formatMegabytes(bundle.size)} of bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)}), ${bundle.sources.length} modules`,
  );
  for (const error of getBundleErrors(bundle)) {
    console.error(`${platform}: ${error}`);
    process.exitCode = 1;
  }
}
