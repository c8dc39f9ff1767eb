import { expect, test, vi } from "vitest";

import { createObservable, setIfChanged } from "./observable";

test("set notifies only when the value changes", () => {
  const observable = createObservable(1);
  const values: number[] = [];
  observable.subscribe(() => values.push(observable.get()));

  for (const value of [1, 2, 2, 3]) {
    observable.set(value);
  }

  expect(values).toEqual([2, 3]);
});

test("an unsubscribed listener is not notified", () => {
  const observable = createObservable(1);
  const listener = vi.fn();
  observable.subscribe(listener)();

  observable.set(2);

  expect(listener).not.toHaveBeenCalled();
});

test("setIfChanged keeps the current object when the new one is equal", () => {
  const initialValue = { tags: ["en"] };
  const observable = createObservable(initialValue);

  setIfChanged(observable, { tags: ["en"] });

  expect(observable.get()).toBe(initialValue);
});
