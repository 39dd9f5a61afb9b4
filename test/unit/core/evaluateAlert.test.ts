import { createConditionsLookup, evaluateAlert, loadNetwork, type ActiveAlert } from '@bora/core';
import {
  buildActiveAlert,
  buildAlertFeed,
  type FeedDescription,
} from '../../support/alertBuilders';
import { formatTestTime, NOW_MS } from '../../support/builders';

const network = loadNetwork();
const INTERRUPTED_LINE = { state: 'closed' as const, noticeIds: ['notice-1'] };
const NIGHT_FEED: FeedDescription = { trains: [], greenLine: { state: 'closed' } };

const toMs = (seconds: number) => NOW_MS + seconds * 1000;
const toSeconds = (isoTime: string) => (Date.parse(isoTime) - NOW_MS) / 1000;

/** The default alert is for train 21C at 900 s, with leaveAt at 420 s and a 60 s buffer. */
function evaluateAt(nowSeconds: number, feed: FeedDescription = {}, alert = buildActiveAlert()) {
  const snapshot = buildAlertFeed({ pollSeconds: nowSeconds, ...feed });
  const conditions = createConditionsLookup(network, snapshot, toMs(nowSeconds))(alert);
  return evaluateAlert(alert, conditions, toMs(nowSeconds));
}

function listTrains(arrivalSecondsByTrainId: Record<string, number>): FeedDescription {
  const entries = Object.entries(arrivalSecondsByTrainId);
  return { trains: entries.map(([trainId, arrivalSeconds]) => ({ trainId, arrivalSeconds })) };
}

describe('firing', () => {
  it('waits until leaveAt', () => {
    expect(evaluateAt(419).action).toBe('wait');
  });

  it('delivers at leaveAt a push that expires when the train is no longer reachable', () => {
    expect(evaluateAt(420)).toMatchObject({
      action: 'deliver',
      payload: {
        kind: 'leave_now',
        trainArrivalAt: formatTestTime(900),
        expiresAt: formatTestTime(480),
      },
    });
  });

  it('misses once the walk no longer reaches the train', () => {
    expect(evaluateAt(481).action).toBe('miss');
  });

  it('delivers an alert with no buffer a second after leaveAt', () => {
    const alert = buildActiveAlert({ bufferSeconds: 0, leaveAtMs: toMs(480) });
    expect(evaluateAt(481, {}, alert).action).toBe('deliver');
  });

  it('misses an alert whose platform is no longer in the network', () => {
    expect(evaluateAt(420, {}, buildActiveAlert({ directionId: 'C-XX' })).action).toBe('miss');
  });
});

describe('the 30 s rule', () => {
  it.each([30, -30, 60, 900])('moves leaveAt when the arrival shifts by %i s', (shiftSeconds) => {
    const { alert } = evaluateAt(10, listTrains({ '21C': 900 + shiftSeconds }));
    expect(alert).toMatchObject({ state: 'updated', leaveAtMs: toMs(420 + shiftSeconds) });
  });

  it.each([29, -29])('keeps leaveAt when the arrival shifts by %i s', (shiftSeconds) => {
    const alert = buildActiveAlert();
    expect(evaluateAt(10, listTrains({ '21C': 900 + shiftSeconds }), alert).alert).toBe(alert);
  });

  it('updates at the third of three 12 s delays', () => {
    let alert = buildActiveAlert();
    const states = [912, 924, 936].map((arrivalSeconds) => {
      alert = evaluateAt(10, listTrains({ '21C': arrivalSeconds }), alert).alert;
      return alert.state;
    });
    expect(states).toEqual(['scheduled', 'scheduled', 'updated']);
  });

  it('fires now when a recovered delay puts leaveAt 10 s in the past', () => {
    const delayedAlert = buildActiveAlert({ state: 'updated', leaveAtMs: toMs(540) });
    expect(evaluateAt(430, {}, delayedAlert).action).toBe('deliver');
  });

  it('postpones a due alert when the latest poll shows a delay', () => {
    expect(evaluateAt(420, listTrains({ '21C': 960 })).action).toBe('wait');
  });

  it("does not undo another replica's delay from a snapshot 35 s old", () => {
    const delayedAlert = buildActiveAlert({ state: 'updated', leaveAtMs: toMs(450) });
    expect(evaluateAt(450, { pollSeconds: 415 }, delayedAlert).alert).toBe(delayedAlert);
  });

  it('follows a short-turn train that the rider chose', () => {
    const { alert } = evaluateAt(10, { trains: [{ arrivalSeconds: 960, destinationId: 'MM' }] });
    expect(alert).toMatchObject({ trainId: '21C', leaveAtMs: toMs(480) });
  });
});

describe('a train that moves earlier until it is unreachable', () => {
  it('is replaced by the next reachable train', () => {
    expect(evaluateAt(400, listTrains({ '21C': 700, '22C': 850, '23C': 1200 }))).toMatchObject({
      action: 'wait',
      alert: { trainId: '23C', leaveAtMs: toMs(720), state: 'updated' },
    });
  });

  it.each([
    ['no other train is reachable', 400, { '21C': 700 }],
    ['it is already arriving', 400, { '21C': 420, '22C': 1200 }],
    ['the alert had already expired', 481, { '21C': 700, '22C': 1200 }],
  ])('is missed when %s', (_label, nowSeconds, trains) => {
    expect(evaluateAt(nowSeconds, listTrains(trains)).action).toBe('miss');
  });
});

describe('a train that vanishes', () => {
  it('is followed under its new id, at the same leaveAt', () => {
    const { alert } = evaluateAt(10, listTrains({ '20C': 600, '31C': 905, '22C': 1200 }));
    expect(alert).toMatchObject({ trainId: '31C', leaveAtMs: toMs(420), state: 'scheduled' });
  });

  it('fires on time when its id changes at leaveAt', () => {
    expect(evaluateAt(421, listTrains({ '31C': 895, '22C': 1200 })).action).toBe('deliver');
  });

  it.each([
    ['later', { '20C': 600, '22C': 1100 }, '22C'],
    ['earlier', { '20C': 750, '22C': 1200 }, '20C'],
  ])('is replaced by a nearer %s train', (_label, trains, expectedTrainId) => {
    expect(evaluateAt(10, listTrains(trains)).alert.trainId).toBe(expectedTrainId);
  });

  it('is not replaced by an unreachable train', () => {
    expect(evaluateAt(400, listTrains({ '20C': 800, '22C': 1200 })).alert.trainId).toBe('22C');
  });

  it('is not replaced by a short-turn train', () => {
    const trains = [
      { trainId: '22C', arrivalSeconds: 1000, destinationId: 'MM' },
      { trainId: '23C', arrivalSeconds: 1200 },
    ];
    expect(evaluateAt(10, { trains }).alert.trainId).toBe('23C');
  });

  it('is not followed when its id comes round again 35 min later', () => {
    expect(evaluateAt(10, listTrains({ '21C': 900 + 35 * 60 })).alert.leaveAtMs).toBe(toMs(420));
  });

  it('has passed when it was within 30 s of its predicted arrival', () => {
    const alert = buildActiveAlert({ walkSeconds: 10, bufferSeconds: 0, leaveAtMs: toMs(890) });
    expect(evaluateAt(870, listTrains({ '22C': 1200 }), alert).action).toBe('miss');
  });

  it('is not replaced while its station lists no train at all', () => {
    const trains = [{ stationId: 'RM', trainId: '22C', arrivalSeconds: 1000 }];
    expect(evaluateAt(10, { trains }).alert.trainId).toBe('21C');
  });
});

describe('an estimate from headways', () => {
  const estimate = buildActiveAlert({ trainId: null });

  it('binds to the nearest listed train', () => {
    const { alert } = evaluateAt(10, listTrains({ '20C': 650, '22C': 1000 }), estimate);
    expect(alert).toMatchObject({ trainId: '22C', leaveAtMs: toMs(520), state: 'updated' });
  });

  it('binds to a train that only an upstream station lists', () => {
    const trains = [{ stationId: 'RM', trainId: '24C', arrivalSeconds: 720 }];
    expect(evaluateAt(10, { trains }, estimate).alert.trainId).toBe('24C');
  });

  it('binds to the last known train when that is within half a headway', () => {
    expect(evaluateAt(10, listTrains({ '20C': 840 }), estimate).alert.trainId).toBe('20C');
  });

  it('stays unbound while a train not yet seen may be nearer', () => {
    expect(evaluateAt(10, listTrains({ '20C': 550 }), estimate).alert.trainId).toBeNull();
  });

  it('is missed, and not moved to a train hours later, after a relay outage', () => {
    expect(evaluateAt(7200, listTrains({ '22C': 8000 }), estimate).action).toBe('miss');
  });

  it('fires as unconfirmed when it never binds', () => {
    const decision = evaluateAt(420, listTrains({ '20C': 550 }), estimate);
    expect(decision).toMatchObject({ payload: { kind: 'leave_unconfirmed' } });
  });
});

describe('line status', () => {
  it('reports an interrupted line instead of sending the rider out', () => {
    const decision = evaluateAt(420, { greenLine: INTERRUPTED_LINE });
    expect(decision).toMatchObject({ payload: { kind: 'line_closed' } });
  });

  it('does not postpone the closure push behind a stopped train', () => {
    const feed = { ...listTrains({ '21C': 1200 }), greenLine: INTERRUPTED_LINE };
    expect(evaluateAt(420, feed).action).toBe('deliver');
  });

  it('waits for leaveAt, by when a closed line may have reopened', () => {
    expect(evaluateAt(100, { greenLine: INTERRUPTED_LINE }).action).toBe('wait');
  });

  it('says that the line is disrupted', () => {
    const decision = evaluateAt(420, { greenLine: { state: 'disrupted' } });
    expect(decision).toMatchObject({ payload: { kind: 'leave_disrupted' } });
  });

  it('ignores the closure of another line', () => {
    const alert = buildActiveAlert({ directionId: 'D-AP', trainId: '21D' });
    const trains = [{ directionId: 'D-AP', arrivalSeconds: 900 }];
    const decision = evaluateAt(420, { trains, greenLine: INTERRUPTED_LINE }, alert);
    expect(decision).toMatchObject({ payload: { kind: 'leave_now' } });
  });
});

describe('a morning alert', () => {
  function buildMorningAlert(leaveAt: string): ActiveAlert {
    return buildActiveAlert({ trainId: null, leaveAtMs: Date.parse(leaveAt) });
  }

  it('does not bind to a train of the evening before', () => {
    const alert = buildMorningAlert('2027-01-12T07:30Z');
    const nowSeconds = toSeconds('2027-01-11T23:00Z');
    const decision = evaluateAt(nowSeconds, listTrains({ '21C': nowSeconds + 1500 }), alert);
    expect(decision).toEqual({ action: 'wait', alert });
  });

  it('is untouched by the night closure', () => {
    const alert = buildMorningAlert('2027-01-12T07:30Z');
    const decision = evaluateAt(toSeconds('2027-01-12T01:00Z'), NIGHT_FEED, alert);
    expect(decision).toEqual({ action: 'wait', alert });
  });

  it('sends the rider of a first train out before the metro opens', () => {
    const leaveAt = '2027-01-12T06:25Z';
    const decision = evaluateAt(toSeconds(leaveAt), NIGHT_FEED, buildMorningAlert(leaveAt));
    expect(decision).toMatchObject({ payload: { kind: 'leave_unconfirmed' } });
  });

  it('reports a closure with a notice before the metro opens', () => {
    const leaveAt = '2027-01-12T06:25Z';
    const feed = { trains: [], greenLine: INTERRUPTED_LINE };
    const decision = evaluateAt(toSeconds(leaveAt), feed, buildMorningAlert(leaveAt));
    expect(decision).toMatchObject({ payload: { kind: 'line_closed' } });
  });
});

describe.each<[string, FeedDescription]>([
  ['an empty reply', { trains: [] }],
  ['a feed that is down', { pollSeconds: 359, ...listTrains({ '21C': 1000 }) }],
  ['a stale closure', { pollSeconds: 359, greenLine: INTERRUPTED_LINE }],
  [
    'rows 2 h old',
    { trains: [{ arrivalSeconds: 1000, fetchedAt: formatTestTime(-7200), etaSeconds: 8200 }] },
  ],
])('with %s', (_label, feed) => {
  it('fires as unconfirmed at the last known time', () => {
    expect(evaluateAt(420, feed)).toMatchObject({
      payload: { kind: 'leave_unconfirmed', trainArrivalAt: formatTestTime(900) },
    });
  });
});
