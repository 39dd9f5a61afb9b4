import { FEED_DOWN_THRESHOLD_MS } from '@bora/core';
import type { AppSession } from './scene';

export const NIGHT_START_TIME = '2026-11-24T03:10:00Z';

export function waitForText(app: AppSession, text: string | RegExp): Promise<void> {
  return app.page.getByText(text).filter({ visible: true }).first().waitFor();
}

export function disruptRedLine(app: AppSession): Promise<void> {
  return app.sendCommand({ type: 'setLineState', lineId: 'D', state: 'disrupted' });
}

/** Call before `openApp`, which then shows the feed-down banner at once. */
export async function takeFeedDown(app: AppSession): Promise<void> {
  await app.sendCommand({ type: 'setFeedDown', isEnabled: true });
  await app.advanceClock(FEED_DOWN_THRESHOLD_MS / 1000 + 1);
}

export function pressButton({ page }: AppSession, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

export function pressFirstButton({ page }: AppSession, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}
