import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');
const ANDROID_BUNDLE_MAX_BYTES = 6_300_000;

function getBundlePath(platform) {
  const metadata = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  return path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
}

function listModules(platform) {
  return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

describe('the production export', () => {
  before(() => execFileSync('npm', ['run', 'build']));

  for (const platform of ['android', 'ios']) {
    it(`holds the app and nothing from dev/ or test/ on ${platform}`, () => {
      const modules = listModules(platform);

      assert.ok(modules.includes('/src/App.tsx'));
      assert.deepEqual(
        modules.filter((modulePath) => /^\/(dev|test|e2e|functions)\//.test(modulePath)),
        [],
      );
    });

    it(`holds no Firestore client on ${platform}`, () => {
      assert.deepEqual(
        listModules(platform).filter((modulePath) => modulePath.includes('firestore')),
        [],
      );
    });
  }

  it(`has an Android Hermes bundle of at most ${ANDROID_BUNDLE_MAX_BYTES} bytes`, (context) => {
    const sizeBytes = statSync(getBundlePath('android')).size;
    context.diagnostic(`Android bundle: ${sizeBytes} bytes`);

    assert.ok(sizeBytes <= ANDROID_BUNDLE_MAX_BYTES);
  });
});
