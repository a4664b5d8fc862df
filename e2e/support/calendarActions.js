// Steps and assertions for the calendar.
import {expect} from '@playwright/test';
import {sortBy} from '@smetka/domain/collections';

export const PHONE_HOUR_HEIGHT = 48;

/** Waits until the server's visits, sorted by `starts_at`, match `expectedVisits`. */
export function expectServerVisits(account, expectedVisits) {
  const readVisits = async () =>
    sortBy(await account.readRecords('visits'), visit => visit.starts_at);
  return expect.poll(readVisits).toMatchObject(expectedVisits);
}

export const getVisitBlock = (page, name) =>
  page.getByTestId('hour-grid').getByRole('button', {name});

/** Presses a visit in the phone's hour grid until its drag starts, and returns the pointer's position. */
export async function holdVisit(page, name, {isOnLowerEdge = false} = {}) {
  const block = getVisitBlock(page, name);
  await block.hover();
  const box = await block.boundingBox();
  const point = {
    x: box.x + box.width / 2,
    y: box.y + (isOnLowerEdge ? box.height - 5 : box.height / 3),
  };
  await page.mouse.move(point.x, point.y);
  await page.mouse.down();
  await expect(page.getByTestId('drag-label')).toBeVisible();
  return point;
}
