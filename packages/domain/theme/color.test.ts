import { expect, test } from "vitest";

import { mixColors } from "./color";

test.each([
  [0, "#0010ff"],
  [0.25, "#041cbf"],
  [1, "#104000"],
])("mixColors at ratio %f returns %s", (ratio, expected) => {
  expect(mixColors("#0010ff", "#104000", ratio)).toBe(expected);
});
