import { getNetworkServiceWindow, type Network } from '@bora/core';
import {
  createSimulator,
  replayRecording,
  type Recording,
  type Simulator,
  type SimulatorOptions,
} from '../simulator';
import type { SimulatorCommand } from './commands';
import { createFakePushGateway } from './fakePushGateway';

const NIGHT_AFTER_LAST_TRAIN_MS = 60 * 60 * 1000;

export interface SimulationOptions extends Omit<SimulatorOptions, 'startMs'> {
  getNowMs: () => number;
}

interface SimulationState {
  simulator: Simulator;
  replay: { recording: Recording; startMs: number } | null;
  /** Added to the relay's and the operator's clock, which the app follows. */
  clockOffsetMs: number;
  isFeedDown: boolean;
  isPushRejected: boolean;
}

export type Simulation = ReturnType<typeof createSimulation>;

/** Closed lines during service hours are an interruption, so the night needs its own hour too. */
function calculateNightOffsetMs(network: Network, nowMs: number): number {
  const { firstTrainMs, lastTrainMs } = getNetworkServiceWindow(network, nowMs);
  return nowMs < firstTrainMs ? 0 : lastTrainMs + NIGHT_AFTER_LAST_TRAIN_MS - nowMs;
}

/** Everything outside the relay, running on a clock: the operator and the push services. */
export function createSimulation({ getNowMs, ...simulatorOptions }: SimulationOptions) {
  const createInitialState = (): SimulationState => ({
    simulator: createSimulator({ ...simulatorOptions, startMs: getNowMs() }),
    replay: null,
    clockOffsetMs: 0,
    isFeedDown: false,
    isPushRejected: false,
  });
  let state = createInitialState();
  const pushGateway = createFakePushGateway(() => state.isPushRejected);

  function advanceSimulator(): Simulator {
    state.simulator.advanceTo(getNowMs());
    return state.simulator;
  }

  function updateState(changes: Partial<SimulationState>): void {
    state = { ...state, ...changes };
  }

  function setNight(isEnabled: boolean): void {
    const offsetMs = calculateNightOffsetMs(simulatorOptions.network, getNowMs());
    updateState({ clockOffsetMs: isEnabled ? offsetMs : 0 });
    state.simulator.setNight(isEnabled);
  }

  /** Throws a RangeError when `command` names an unknown train, line or station. */
  function applyCommand(command: SimulatorCommand): void {
    const simulator = advanceSimulator();
    switch (command.type) {
      case 'delayTrain':
        return simulator.delayTrain(command.trainId, command.seconds);
      case 'setTrainHeld':
        return simulator.setTrainHeld(command.trainId, command.isHeld);
      case 'withdrawTrain':
        return simulator.withdrawTrain(command.trainId);
      case 'setLineState':
        return simulator.setLineState(command.lineId, command.state, command.notice);
      case 'setStationEmpty':
        return simulator.setStationEmpty(command.stationId, command.isEmpty);
      case 'setNight':
        return setNight(command.isEnabled);
      case 'setFeedDown':
        return updateState({ isFeedDown: command.isEnabled });
      case 'setPushRejection':
        return updateState({ isPushRejected: command.isEnabled });
      case 'startReplay':
        return updateState({ replay: { recording: command.recording, startMs: getNowMs() } });
      case 'stopReplay':
        return updateState({ replay: null });
      case 'reset':
        return updateState(createInitialState());
    }
  }

  return {
    pushGateway,
    applyCommand,
    getNowMs: () => getNowMs() + state.clockOffsetMs,
    isFeedDown: () => state.isFeedDown,
    getLineStatusReply: () => advanceSimulator().getLineStatusReply(),
    getWaitingTimesReply: () =>
      state.replay
        ? replayRecording(state.replay.recording, state.replay.startMs, getNowMs())
        : advanceSimulator().getWaitingTimesReply(),
    getState: () => ({
      ...advanceSimulator().getState(),
      isFeedDown: state.isFeedDown,
      isPushRejected: state.isPushRejected,
      isReplaying: state.replay !== null,
      stations: simulatorOptions.network.stations.map(({ id, name }) => ({ id, name })),
      directions: simulatorOptions.network.directions,
      pushes: pushGateway.listAttempts(),
    }),
  };
}
