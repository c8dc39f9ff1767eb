import { expect, test, vi } from "vitest";

import { createFakeDevice } from "../../test/fakes/fakeDevice";
import { createClockStore } from "./clockStore";

function startClock(now = "2027-03-16T09:05:00.250Z") {
  const device = createFakeDevice({ now });
  const store = createClockStore(device);
  store.start();
  return { device, store, clock: device.clock };
}

test("the first tick is aligned to the next second", () => {
  const { clock, store } = startClock();

  clock.advance(749);
  expect(store.secondMs.get()).toBe(Date.parse("2027-03-16T09:05:00Z"));
  clock.advance(1);
  expect(store.secondMs.get()).toBe(Date.parse("2027-03-16T09:05:01Z"));
});

test("three minutes notify 180 seconds and 3 minutes", () => {
  const { clock, store } = startClock();
  const [handleSecond, handleMinute] = [vi.fn(), vi.fn()];
  store.secondMs.subscribe(handleSecond);
  store.minuteMs.subscribe(handleMinute);

  clock.advance(180_000);

  expect([handleSecond.mock.calls.length, handleMinute.mock.calls.length]).toEqual([180, 3]);
});

test("the zone is read again at the next minute, not before", () => {
  const { device, clock, store } = startClock();
  device.localization.locale.timeZone = "America/New_York";

  clock.advance(59_000);
  expect(store.locale.get().timeZone).toBe("Europe/Berlin");
  clock.advance(1000);
  expect(store.locale.get().timeZone).toBe("America/New_York");
});

test("an unchanged locale keeps its identity", () => {
  const { clock, store } = startClock();
  const locale = store.locale.get();

  clock.advance(120_000);

  expect(store.locale.get()).toBe(locale);
});

test("stop leaves no timer", () => {
  const { clock, store } = startClock();

  store.stop();

  expect(clock.getTimerCount()).toBe(0);
});

test("a second start replaces the timer", () => {
  const { clock, store } = startClock();

  store.start();

  expect(clock.getTimerCount()).toBe(1);
});

test("start reads the time and the zone at once", () => {
  const { device, clock, store } = startClock();
  store.stop();
  clock.advance(3_600_000);
  device.localization.locale.timeZone = "America/New_York";

  store.start();

  expect(store.minuteMs.get()).toBe(Date.parse("2027-03-16T10:05:00Z"));
  expect(store.locale.get().timeZone).toBe("America/New_York");
});

test.each([
  { change: "forward by an hour", now: "2027-03-16T10:05:00.250Z", expectedResumeCount: 2 },
  { change: "back by 5 seconds", now: "2027-03-16T09:04:55.250Z", expectedResumeCount: 2 },
  { change: "forward by 5 seconds", now: "2027-03-16T09:05:05.250Z", expectedResumeCount: 1 },
])(
  "a clock set $change is followed with resumeCount $expectedResumeCount",
  ({ now, expectedResumeCount }) => {
    const { clock, store } = startClock();

    clock.setNowMs(Date.parse(now));
    clock.advance(750);

    expect(store.secondMs.get()).toBe(Date.parse(now) + 750);
    expect(store.resumeCount.get()).toBe(expectedResumeCount);
  },
);

test("a listener that throws does not stop the clock", () => {
  const { clock, store } = startClock();
  const listener = vi.fn().mockImplementationOnce(() => {
    throw new Error("Simulated listener failure");
  });
  store.secondMs.subscribe(listener);
  expect(() => clock.advance(750)).toThrow("Simulated listener failure");

  clock.advance(1000);

  expect(store.secondMs.get()).toBe(Date.parse("2027-03-16T09:05:02Z"));
});
