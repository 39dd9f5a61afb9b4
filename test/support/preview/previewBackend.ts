import type { Arrival } from '@bora/core';
import type { SimulatorCommand } from '../../../dev/server/commands';
import { NO_VARIABILITY } from '../../../dev/simulator';
import { startBackend, type BackendOptions } from '../../../dev/stack/backend';

/** Monday 08:02 in Lisbon, so that a run at any hour shows the same trains. */
const DEFAULT_START_TIME = '2026-11-23T08:02:00Z';
/** The relay's poll interval. */
const CLOCK_STEP_SECONDS = 5;

export type PreviewBackendOptions = Omit<BackendOptions, 'simulation' | 'logLevel'>;
export type PreviewBackend = Awaited<ReturnType<typeof startPreviewBackend>>;

/** A backend with punctual trains and a clock that starts at `startTime`. */
export async function startPreviewBackend(
  options: PreviewBackendOptions,
  startTime = DEFAULT_START_TIME,
) {
  let clockOffsetMs = Date.parse(startTime) - Date.now();
  const getNowMs = () => Date.now() + clockOffsetMs;
  const { simulation, feed, ...backend } = await startBackend({
    ...options,
    logLevel: 'error',
    simulation: { seed: 1, variability: NO_VARIABILITY, getNowMs },
  });

  return {
    ...backend,
    getNowMs,
    getSnapshot: feed.getSnapshot,

    /** The trains that the relay lists for one platform, soonest first. */
    listArrivals: (stationId: string, directionId: string): Arrival[] =>
      feed
        .getSnapshot()
        .arrivals.arrivals.filter(
          (arrival) => arrival.stationId === stationId && arrival.directionId === directionId,
        ),

    /** Resolves once the relay serves the result of `command`. */
    async sendCommand(command: SimulatorCommand): Promise<void> {
      // `pollNow` joins a poll in progress, which would predate the command.
      await feed.pollNow();
      simulation.applyCommand(command);
      await feed.pollNow();
    },

    /** Fast-forwards simulator and relay. The app's clock follows at its next request. */
    async advanceClock(seconds: number): Promise<void> {
      await feed.pollNow();
      for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += CLOCK_STEP_SECONDS) {
        clockOffsetMs += Math.min(CLOCK_STEP_SECONDS, seconds - elapsedSeconds) * 1000;
        await feed.pollNow();
      }
    },
  };
}
