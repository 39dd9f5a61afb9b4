import { NOW_MS } from '../../support/builders';
import { createTestTracker } from '../../support/testTracker';

/** Polls every 5 s and returns the last poll's result. */
function pollEtas(etasSeconds: number[]) {
  const tracker = createTestTracker();
  return etasSeconds
    .map((etaSeconds, pollIndex) =>
      tracker.pollRows([{ trains: { '21C': etaSeconds } }], pollIndex * 5),
    )
    .at(-1)!;
}

describe('held trains', () => {
  it('marks a train whose ETA stays at 90 s over 7 polls', () => {
    expect(pollEtas(Array(7).fill(90))).toMatchObject({
      arrivals: [{ etaSeconds: 90, isHeld: true }],
      positions: [{ isHeld: true }],
    });
  });

  it('ignores rounding jitter in the ETA', () => {
    expect(pollEtas([90, 91, 89, 90, 91, 90, 89]).arrivals[0].isHeld).toBe(true);
  });

  it('does not mark a train that stands for 20 s', () => {
    expect(pollEtas(Array(5).fill(90)).arrivals[0].isHeld).toBeUndefined();
  });

  it('does not mark a train that runs at half speed', () => {
    expect(pollEtas([90, 88, 85, 83, 80, 78, 75, 73]).arrivals[0].isHeld).toBeUndefined();
  });

  it('clears the mark when the train moves again', () => {
    expect(pollEtas([...Array(7).fill(90), 85]).arrivals[0].isHeld).toBeUndefined();
  });

  it('does not mark a train whose row has not been recomputed', () => {
    const tracker = createTestTracker();

    const results = [0, 15, 30, 45].map((seconds) =>
      tracker.pollRows([{ observedMs: NOW_MS }], seconds),
    );

    expect(results.at(-1)!.arrivals[0].isHeld).toBeUndefined();
  });
});
