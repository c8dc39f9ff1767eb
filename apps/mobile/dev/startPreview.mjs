import { spawnSync } from "node:child_process";

// The preview needs no Expo account and no network, so it starts the same way with or without one.
const environment = {
  ...process.env,
  BROWSER: "none",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

console.log("Noonmark preview: http://localhost:8081");
const { status } = spawnSync("expo start --web --port 8081", {
  env: environment,
  shell: true,
  stdio: "inherit",
});
process.exitCode = status ?? 0;
