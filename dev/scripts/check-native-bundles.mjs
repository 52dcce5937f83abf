// Fails if the bundles that `expo export --source-maps` wrote to dist/ hold a module from dev/.
import { readFileSync } from 'node:fs';

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readJson(`dist/${fileMetadata[platform].bundle}.map`);
  if (!sources.includes('/src/App.tsx')) {
    exitWithMessage(`the ${platform} source map does not list /src/App.tsx`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    exitWithMessage(`the ${platform} bundle contains ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
