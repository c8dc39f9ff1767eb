import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

import { LICENSES_PATH, listLicenseNotices } from "./licenseNotices";
import { exportBundles, listBundledModulePaths } from "./releaseBundles";

const MAX_BYTE_COUNT = 4_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(apps|packages)\/.*(\/dev\/|\/test\/|\.test\.)/;

const modulePaths = listBundledModulePaths();
assert(
  modulePaths.includes("/apps/mobile/index.ts"),
  "The source maps lack /apps/mobile/index.ts, so their paths cannot be checked",
);
assert.deepEqual(
  modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
  [],
  "A release bundle contains modules from dev/ or test/",
);
assert.deepEqual(
  JSON.parse(readFileSync(LICENSES_PATH, "utf8")),
  listLicenseNotices(modulePaths),
  "licenses.json does not match the bundled packages; run npm run licenses",
);

// Without a source map Hermes keeps debug information in the bytecode, which is the larger case.
for (const [platform, bundlePath] of exportBundles({ hasSourceMaps: false })) {
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(byteCount <= MAX_BYTE_COUNT, `The ${platform} bundle exceeds ${MAX_BYTE_COUNT} bytes`);
}
