import type { PermissionStatus } from "@noonmark/platform";

type PermissionResponse = { granted: boolean; status: string };

export function toPermissionStatus({ granted, status }: PermissionResponse): PermissionStatus {
  if (granted) {
    return "granted";
  }
  return status === "undetermined" ? "undetermined" : "denied";
}
