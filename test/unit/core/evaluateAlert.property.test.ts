import {
  calculateTrainArrivalTime,
  createConditionsLookup,
  evaluateAlert,
  loadNetwork,
  type ActiveAlert,
  type AlertDecision,
  type PlatformConditions,
} from '@bora/core';
import fc from 'fast-check';
import { buildActiveAlert, buildAlertFeed } from '../../support/alertBuilders';
import { NOW_MS } from '../../support/builders';

const network = loadNetwork();

const alertArbitrary = fc
  .record({
    trainId: fc.constantFrom('21C', null),
    leaveAtMs: fc.integer({ min: NOW_MS, max: NOW_MS + 400_000 }),
    walkSeconds: fc.nat(600),
    bufferSeconds: fc.nat(300),
  })
  .map(buildActiveAlert);

const trainArbitrary = fc.record({
  trainId: fc.constantFrom('20C', '21C', '22C', '23C'),
  stationId: fc.constantFrom('AM', 'RM'),
  destinationId: fc.constantFrom('CS', 'MM'),
  arrivalSeconds: fc.nat(2000),
});

const pollArbitrary = fc.record({
  elapsedSeconds: fc.nat(60),
  isStale: fc.boolean(),
  state: fc.constantFrom('normal', 'disrupted', 'closed'),
  trains: fc.uniqueArray(trainArbitrary, { selector: ({ trainId }) => trainId, maxLength: 4 }),
});

interface Transition {
  previous: ActiveAlert;
  decision: AlertDecision;
  conditions: PlatformConditions;
  isStale: boolean;
  nowMs: number;
}

/** Runs seeded alerts through seeded polls, each until it ends. */
function generateTransitions(): Transition[] {
  const lifetimeArbitrary = fc.tuple(alertArbitrary, fc.array(pollArbitrary, { minLength: 20 }));
  const transitions = [];
  for (const [alert, polls] of fc.sample(lifetimeArbitrary, { seed: 1, numRuns: 400 })) {
    let previous = alert;
    let nowSeconds = 0;
    for (const { elapsedSeconds, isStale, state, trains } of polls) {
      nowSeconds += elapsedSeconds;
      const nowMs = NOW_MS + nowSeconds * 1000;
      const pollSeconds = isStale ? nowSeconds - 61 : nowSeconds;
      const feed = buildAlertFeed({ pollSeconds, trains, greenLine: { state } });
      const conditions = createConditionsLookup(network, feed, nowMs)(previous)!;
      const decision = evaluateAlert(previous, conditions, nowMs);
      transitions.push({ previous, decision, conditions, isStale, nowMs });
      if (decision.action !== 'wait') break;
      previous = decision.alert;
    }
  }
  return transitions;
}

const transitions = generateTransitions();

type Predicate = (transition: Transition) => boolean;

/** Also fails when no transition meets `precondition`, which would prove nothing. */
function expectInvariant(precondition: Predicate, invariant: Predicate): void {
  const matchingTransitions = transitions.filter(precondition);
  expect(matchingTransitions.length).toBeGreaterThan(10);
  expect(matchingTransitions.find((transition) => !invariant(transition))).toBeUndefined();
}

const isDelivery: Predicate = ({ decision }) => decision.action === 'deliver';
const isWait: Predicate = ({ decision }) => decision.action === 'wait';

describe('the alert state machine', () => {
  it('never delivers before leaveAt', () => {
    expectInvariant(isDelivery, ({ decision, nowMs }) => nowMs >= decision.alert.leaveAtMs);
  });

  it('never leaves a due alert waiting', () => {
    expectInvariant(isWait, ({ decision, nowMs }) => nowMs < decision.alert.leaveAtMs);
  });

  it('never delivers when the walk would end more than 15 s after the train arrives', () => {
    expectInvariant(isDelivery, ({ decision: { alert }, nowMs }) => {
      const trainArrivalMs = calculateTrainArrivalTime(alert.leaveAtMs, alert);
      return nowMs + alert.walkSeconds * 1000 <= trainArrivalMs + 15_000;
    });
  });

  it('sends line_closed exactly when the line is closed', () => {
    expectInvariant(isDelivery, ({ decision, conditions }) => {
      const isClosurePush = 'payload' in decision && decision.payload.kind === 'line_closed';
      return isClosurePush === (conditions.lineState === 'closed');
    });
  });

  it('moves leaveAt only by 30 s or more, and then marks the alert updated', () => {
    expectInvariant(
      ({ previous, decision }) => decision.alert.leaveAtMs !== previous.leaveAtMs,
      ({ previous, decision: { alert } }) =>
        Math.abs(alert.leaveAtMs - previous.leaveAtMs) >= 30_000 && alert.state === 'updated',
    );
  });

  it('changes nothing on a stale snapshot', () => {
    expectInvariant(
      ({ isStale }) => isStale,
      ({ previous, decision }) => decision.alert === previous,
    );
  });

  it('changes only to a through train', () => {
    expectInvariant(
      ({ previous, decision }) => decision.alert.trainId !== previous.trainId,
      ({ decision, conditions }) =>
        conditions.trains.some(
          ({ trainId, destinationId }) =>
            trainId === decision.alert.trainId && destinationId === 'CS',
        ),
    );
  });

  it('is idempotent, so a second replica with the same snapshot changes nothing', () => {
    expectInvariant(
      isWait,
      ({ decision, conditions, nowMs }) =>
        evaluateAlert(decision.alert, conditions, nowMs).alert === decision.alert,
    );
  });
});
