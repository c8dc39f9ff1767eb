import { MINUTE_MS } from "@noonmark/domain";
import { expect, test } from "vitest";

import { prepareApp, startApp } from "../../src/stores/appLifecycle";
import { getAppServices } from "../../src/stores/appServices";
import { flushPromises } from "../fakes/fakeDevice";
import { assertScenarios } from "./runScenario";
import type { AppHost } from "./simulation";

const serviceHost: AppHost = {
  async start(adapters) {
    const services = getAppServices(adapters);
    await prepareApp(services);
    const stopApp = startApp(services);
    await flushPromises();
    return stopApp;
  },
  async perform(action) {
    await action();
    await flushPromises();
  },
};

test("the services agree with the model in 1,000 sequences", {
  timeout: 5 * MINUTE_MS,
}, async () => {
  await expect(assertScenarios(serviceHost, 1000)).resolves.toBeUndefined();
});
