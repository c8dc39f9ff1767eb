import assert from "node:assert/strict";
import { readFileSync } from "node:fs";

import { exportRelease } from "./expoExport";
import { LICENSES_PATH, listLicenseNotices } from "./licenseNotices";
import { readReleaseBundles } from "./releaseBundles";

const MAX_BYTE_COUNT = 4_500_000;
const DEVELOPMENT_MODULE_PATTERN = /^\/(apps|packages)\/.*(\/dev\/|\/test\/|\.test\.)/;

exportRelease();
const bundles = readReleaseBundles();

for (const { platform, byteCount, modulePaths } of bundles) {
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`);
  assert(byteCount <= MAX_BYTE_COUNT, `The ${platform} bundle exceeds ${MAX_BYTE_COUNT} bytes`);
  assert(
    modulePaths.includes("/apps/mobile/index.ts"),
    `The ${platform} source map lacks /apps/mobile/index.ts, so its paths cannot be checked`,
  );
  assert.deepEqual(
    modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath)),
    [],
    `The ${platform} bundle contains modules from dev/ or test/`,
  );
}

assert.deepEqual(
  JSON.parse(readFileSync(LICENSES_PATH, "utf8")),
  listLicenseNotices(bundles),
  "licenses.json does not match the bundled packages; run npm run licenses",
);
