import type { ActiveAlert } from '@bora/core';
import {
  claimDueAlerts,
  readActiveAlertPages,
  saveAlertChanges,
} from '../../../relay/src/alerts/alertQueue';
import {
  cancelAlert,
  deleteInstallAlerts,
  findAlert,
  insertAlert,
} from '../../../relay/src/alerts/alertRepository';
import { runTransaction } from '../../../relay/src/database';
import { buildActiveAlert, buildAlertRequest } from '../../support/alertBuilders';
import { setUpAlertCluster } from '../../support/alertCluster';
import { formatTestTime, NOW_MS } from '../../support/builders';

const { getPool } = setUpAlertCluster();

async function storeAlert(): Promise<ActiveAlert> {
  const alert = buildActiveAlert();
  await insertAlert(getPool(), buildAlertRequest({ id: alert.id }));
  return alert;
}

function saveDelay(previous: ActiveAlert, delaySeconds: number): Promise<void> {
  const leaveAtMs = previous.leaveAtMs + delaySeconds * 1000;
  const next: ActiveAlert = { ...previous, leaveAtMs, state: 'updated' };
  return saveAlertChanges(getPool(), [{ previous, next }]);
}

describe('saveAlertChanges', () => {
  it('does not reactivate an alert that was cancelled after it was read', async () => {
    const alert = await storeAlert();
    await cancelAlert(getPool(), alert.id);
    await saveDelay(alert, 60);
    expect(await findAlert(getPool(), alert.id)).toMatchObject({ state: 'cancelled' });
  });

  it("does not overwrite another replica's move", async () => {
    const alert = await storeAlert();
    await saveDelay(alert, 90);
    await saveDelay(alert, 60);
    expect(await findAlert(getPool(), alert.id)).toMatchObject({ leaveAt: formatTestTime(510) });
  });

  it('skips an alert that is being delivered, without waiting for it', async () => {
    const alert = await storeAlert();
    await runTransaction(getPool(), async (transaction) => {
      const filter = { nowMs: alert.leaveAtMs, excludedIds: [], maxRowCount: 1 };
      await claimDueAlerts(transaction, { ...filter, platform: 'apns' });
      await saveDelay(alert, 60);
    });
    expect(await findAlert(getPool(), alert.id)).toMatchObject({ state: 'scheduled' });
  });
});

describe('more waiting calls than the pool has connections', () => {
  const request = buildAlertRequest();

  it.each<[string, () => Promise<unknown>, string | undefined]>([
    ['cancelAlert', () => cancelAlert(getPool(), request.id), 'cancelled'],
    ['deleteInstallAlerts', () => deleteInstallAlerts(getPool(), request.installId), undefined],
  ])(
    '%s leaves the pool usable until the delivery ends',
    async (_name, endAlert, expectedState) => {
      await insertAlert(getPool(), request);
      const pendingCalls = await runTransaction(getPool(), async (transaction) => {
        await transaction.query('SELECT FROM alerts FOR UPDATE');
        const calls = Array.from({ length: 25 }, endAlert);
        expect(await findAlert(getPool(), request.id)).toMatchObject({ state: 'scheduled' });
        return calls;
      });
      await Promise.all(pendingCalls);
      expect((await findAlert(getPool(), request.id))?.state).toBe(expectedState);
    },
  );
});

describe('readActiveAlertPages', () => {
  it('pages through alerts that share one leaveAt', async () => {
    await storeAlert();
    await getPool().query(
      `INSERT INTO alerts
       SELECT id || copy_index, install_id, station_id, direction_id, train_id, leave_at,
              walk_seconds, buffer_seconds, state, push_token
       FROM alerts, generate_series(1, 509) AS copy_index`,
    );
    const pageLengths = [];
    for await (const page of readActiveAlertPages(getPool(), NOW_MS, Infinity)) {
      pageLengths.push(page.length);
    }
    expect(pageLengths).toEqual([500, 10]);
  });
});
