import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const ANDROID_EXPORT_MAX_BYTES = 7_800_000;

function readFileMetadata(platform) {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return metadata.fileMetadata[platform];
}

function getBundlePath(platform) {
  return path.join(OUTPUT_DIRECTORY, readFileMetadata(platform).bundle);
}

function measureAssetBytes(platform) {
  const assetPaths = new Set(readFileMetadata(platform).assets.map((asset) => asset.path));
  return [...assetPaths].reduce(
    (sum, assetPath) => sum + statSync(path.join(OUTPUT_DIRECTORY, assetPath)).size,
    0,
  );
}

function listModules(platform) {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

describe('the production export', () => {
  before(() => execFileSync('npm', ['run', 'build']));

  for (const platform of ['android', 'ios']) {
    it(`contains the app and nothing from dev/ or test/ on ${platform}`, () => {
      const modules = listModules(platform);

      assert.ok(modules.includes('/src/App.tsx'));
      assert.deepEqual(
        modules.filter((modulePath) => /^\/(dev|test|e2e|functions)\//.test(modulePath)),
        [],
      );
    });

    it(`contains no Firestore client on ${platform}`, () => {
      assert.deepEqual(
        listModules(platform).filter((modulePath) => modulePath.includes('firestore')),
        [],
      );
    });
  }

  it(`has an Android bundle and assets of at most ${ANDROID_EXPORT_MAX_BYTES} bytes`, (context) => {
    const bundleBytes = statSync(getBundlePath('android')).size;
    const assetBytes = measureAssetBytes('android');
    context.diagnostic(`Android bundle: ${bundleBytes} bytes; assets: ${assetBytes} bytes`);

    assert.ok(bundleBytes + assetBytes <= ANDROID_EXPORT_MAX_BYTES);
  });
});
