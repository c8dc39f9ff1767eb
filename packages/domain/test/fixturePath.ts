import { fileURLToPath } from "node:url";

export function getFixturePath(fileName: string): string {
  return fileURLToPath(new URL(`fixtures/${fileName}`, import.meta.url).href);
}
