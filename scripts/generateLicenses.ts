import { execSync } from "node:child_process";
import { writeFileSync } from "node:fs";

import { LICENSES_PATH, listLicenseNotices } from "./licenseNotices";
import { listBundledModulePaths } from "./releaseBundles";

writeFileSync(LICENSES_PATH, JSON.stringify(listLicenseNotices(listBundledModulePaths())));
execSync(`npx biome format --write "${LICENSES_PATH}"`, { stdio: "inherit" });
