// Exports the production bundles for Android and iOS, and checks what they contain.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_ANDROID_BYTES = 5_500_000;
const OUTPUT_DIRECTORY = 'mobile/dist';

function exportBundles() {
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: 'mobile',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')).fileMetadata;
}

function findErrors(platform, bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes from ${sources.length} files`);

  const errors = sources
    .filter((source) => /^\/?(dev\/|mobile\/test\/|node_modules\/@mizan\/dev-app\/)/.test(source))
    .map((source) => `the ${platform} bundle contains ${source}`);
  // If the source map's paths changed their form, the filter above would match nothing.
  if (!sources.some((source) => /^\/?mobile\/src\/App\.tsx$/.test(source))) {
    errors.push(`the ${platform} source map does not list mobile/src/App.tsx`);
  }
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTES) {
    errors.push(`the android bundle has ${byteCount} bytes, expected at most ${MAX_ANDROID_BYTES}`);
  }
  return errors;
}

const errors = Object.entries(exportBundles()).flatMap(([platform, { bundle }]) =>
  findErrors(platform, path.join(OUTPUT_DIRECTORY, bundle)),
);
errors.forEach((error) => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
