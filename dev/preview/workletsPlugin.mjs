import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const WORKLET_PACKAGES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\//;
const CACHE_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../node_modules/.cache/worklets',
);
const { version: pluginVersion } = createRequire(import.meta.url)(
  'react-native-worklets/package.json',
);

async function transformWorklets(code, filename) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['jsx', 'typescript'],
    },
    plugins: ['react-native-worklets/plugin'],
  });
  return { code: result.code, map: result.map };
}

async function transformWorkletsWithCache(code, filename) {
  const cacheKey = createHash('sha256')
    .update([pluginVersion, filename, code].join('\0'))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${cacheKey}.json`);
  if (existsSync(cachePath)) {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  }
  const result = await transformWorklets(code, filename);
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(cachePath, JSON.stringify(result));
  return result;
}

/** Runs the worklets Babel plugin, which records the closure that each reanimated hook subscribes to. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: /\.[jt]sx?($|\?)/, code: /worklet|reanimated|Gesture\./i },
      handler(code, id) {
        const [filename] = id.split('?');
        const isDependency = filename.includes('node_modules');
        return isDependency && !WORKLET_PACKAGES.test(filename)
          ? null
          : transformWorkletsWithCache(code, filename);
      },
    },
  };
}
