import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { REPOSITORY_DIRECTORY } from "./expoExport";

export const LICENSES_PATH = path.join(
  REPOSITORY_DIRECTORY,
  "apps/mobile/src/components/about/licenses.json",
);

/** Packages that share one license text share one notice. */
type LicenseNotice = { packages: string[]; license: string; text: string };

type PackageManifest = { name: string; license?: string; homepage?: string };

/** Joins hard-wrapped lines, so that the text wraps at the width of a phone. */
function readLicenseText(filePath: string): string {
  return readFileSync(filePath, "utf8")
    .trim()
    .split(/\r?\n\s*\r?\n/)
    .map((paragraph) => paragraph.replace(/-{4,}/g, "").replace(/\s+/g, " ").trim())
    .join("\n\n");
}

function readPackageNotice(packagePath: string): LicenseNotice {
  const directory = path.join(REPOSITORY_DIRECTORY, packagePath);
  const manifestJson = readFileSync(path.join(directory, "package.json"), "utf8");
  const { name, license, homepage }: PackageManifest = JSON.parse(manifestJson);
  const texts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .sort()
    .map((fileName) => readLicenseText(path.join(directory, fileName)));
  // A few packages declare their license only in the manifest, and suncalc only in the file.
  const text = texts.join("\n\n") || [license, homepage].filter(Boolean).join("\n\n");
  return { packages: [name], license: license ?? "", text };
}

/** Returns the notices of the CLDR data and of every npm package in `modulePaths`. */
export function listLicenseNotices(modulePaths: string[]): LicenseNotice[] {
  const packagePaths = modulePaths.flatMap(
    (modulePath) => modulePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/)?.[0] ?? [],
  );
  const cldrLicensePath = path.join(
    REPOSITORY_DIRECTORY,
    "packages/domain/places/cldr-license.txt",
  );
  const notices = [
    { packages: ["Unicode CLDR"], license: "Unicode-3.0", text: readLicenseText(cldrLicensePath) },
    ...[...new Set(packagePaths)].map(readPackageNotice),
  ];

  const noticeByText = new Map<string, LicenseNotice>();
  for (const notice of notices) {
    const packages = [...(noticeByText.get(notice.text)?.packages ?? []), ...notice.packages];
    noticeByText.set(notice.text, {
      ...notice,
      packages: [...new Set(packages)].sort(compareNames),
    });
  }
  return [...noticeByText.values()].sort((first, second) =>
    compareNames(first.packages.join(), second.packages.join()),
  );
}

function compareNames(first: string, second: string): number {
  return first.replace("@", "").localeCompare(second.replace("@", ""), "en");
}
