const APP_GROUPS_KEY = "com.apple.security.application-groups";

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "NoonmarkWidget",
  displayName: config.name,
  // SnapshotStore.swift removes this suffix to derive the App Group.
  bundleIdentifier: ".widget",
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
