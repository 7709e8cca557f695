// Exports the iOS and Android production bundles, fails if either contains a file from dev/, and prints sizes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

const readJson = (filePath) => JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), 'utf8'));

function formatTotalSize(filePaths) {
  const sizes = [...new Set(filePaths)].map(
    (filePath) => statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
  );
  return `${(sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2)} MB`;
}

const exportArguments = ['export', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])];
execFileSync('expo', [...exportArguments, '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const sources = readJson(`${bundle}.map`).sources.map((source) => path.resolve(source.replace(/^\//, '')));
  if (!sources.includes(path.resolve('index.tsx')))
    throw new Error(`The ${platform} source map lacks index.tsx`);
  const devSources = sources.filter((source) => source.startsWith(path.resolve('dev') + path.sep));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: bundle ${formatTotalSize([bundle])}, assets ${assetSize}, no file from dev/`);
}
