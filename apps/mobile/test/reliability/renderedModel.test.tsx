import { render } from "@testing-library/react-native";
import { expect, test } from "vitest";

import { App } from "../../src/components/root/App";
import { perform } from "../support/appDriver";
import { assertScenarios } from "./runScenario";
import type { AppHost } from "./simulation";

const renderingHost: AppHost = {
  async start(adapters) {
    const { unmount } = render(<App adapters={adapters} />);
    await perform(() => undefined);
    return unmount;
  },
  perform,
};

test("the rendered app agrees with the model in 15 sequences", async () => {
  await expect(assertScenarios(renderingHost, 15)).resolves.toBeUndefined();
});
