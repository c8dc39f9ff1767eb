import { execSync } from "node:child_process";
import { writeFileSync } from "node:fs";

import { exportRelease } from "./expoExport";
import { LICENSES_PATH, listLicenseNotices } from "./licenseNotices";
import { readReleaseBundles } from "./releaseBundles";

exportRelease();
writeFileSync(LICENSES_PATH, JSON.stringify(listLicenseNotices(readReleaseBundles())));
execSync(`npx biome format --write "${LICENSES_PATH}"`, { stdio: "inherit" });
