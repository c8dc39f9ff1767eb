import type { Page } from "playwright-core";

/** A point within an element: 0 is its left or top edge and 1 its right or bottom edge. */
type RelativePoint = { x: number; y: number };

const DRAG_STEP_COUNT = 12;

async function getPagePoint(
  page: Page,
  testId: string,
  { x, y }: RelativePoint,
): Promise<[x: number, y: number]> {
  const box = await page.getByTestId(testId).boundingBox();
  if (!box) {
    throw new Error(`The element with testId "${testId}" is not visible`);
  }
  return [box.x + x * box.width, box.y + y * box.height];
}

/** Presses at `from` and moves to `to` without releasing. */
export async function startDrag(
  page: Page,
  testId: string,
  from: RelativePoint,
  to: RelativePoint,
): Promise<void> {
  // hover() waits until the element has stopped moving.
  await page.getByTestId(testId).hover();
  const start = await getPagePoint(page, testId, from);
  const end = await getPagePoint(page, testId, to);
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: DRAG_STEP_COUNT });
}

export async function drag(
  page: Page,
  testId: string,
  from: RelativePoint,
  to: RelativePoint,
): Promise<void> {
  await startDrag(page, testId, from, to);
  await page.mouse.up();
}

export async function tapInOrder(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    await page.getByTestId(testId).click();
  }
}

/** Holds the press on `testId` until the element with `expectedTestId` appears. */
export async function longPress(page: Page, testId: string, expectedTestId: string): Promise<void> {
  await page.getByTestId(testId).hover();
  await page.mouse.down();
  await page.getByTestId(expectedTestId).waitFor();
  await page.mouse.up();
}
