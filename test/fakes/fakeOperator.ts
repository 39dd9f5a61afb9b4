import type { Arrival, LineState } from '@bora/core';
import {
  buildLineStatusBody,
  formatDefaultNotice,
  type LineStatus,
} from '../../dev/simulator/lineStatus';
import type { OperatorClient } from '../../relay/src/operator/operatorClient';
import { OperatorError } from '../../relay/src/operator/operatorError';
import { buildArrival } from '../support/builders';
import { buildOperatorReply, buildOperatorRow } from '../support/operatorBuilders';

type ScriptedArrival = Pick<Arrival, 'stationId' | 'directionId' | 'trainId' | 'etaSeconds'>;

/** An in-memory operator that replies in the wire format. It starts with `buildArrival()`. */
export function createFakeOperator(getNowMs: () => number) {
  const statusByLineId = new Map<string, LineStatus>();
  let stops: (ScriptedArrival & { arrivalEpochSeconds: number })[] = [];
  let isDown = false;

  const getEpochSeconds = () => Math.floor(getNowMs() / 1000);

  function buildRows() {
    return stops
      .filter(({ arrivalEpochSeconds }) => arrivalEpochSeconds >= getEpochSeconds())
      .map(({ stationId, directionId, trainId, arrivalEpochSeconds }) => {
        const trains = { [trainId]: arrivalEpochSeconds - getEpochSeconds() };
        return buildOperatorRow({ stationId, directionId, trains, observedMs: getNowMs() });
      });
  }

  async function sendReply(resposta: unknown) {
    if (isDown) throw new OperatorError('The fake operator is down');
    return { body: buildOperatorReply(resposta), operatorTimeMs: null };
  }

  /** Replaces every train. Each `etaSeconds` counts down from now. */
  function setArrivals(arrivals: ScriptedArrival[]): void {
    stops = arrivals.map((arrival) => ({
      ...arrival,
      arrivalEpochSeconds: getEpochSeconds() + arrival.etaSeconds,
    }));
  }

  const client: OperatorClient = {
    fetchWaitingTimes: () => sendReply(buildRows()),
    fetchLineStatus: () => sendReply(buildLineStatusBody(statusByLineId)),
  };
  setArrivals([buildArrival()]);

  return {
    client,
    setArrivals,

    delayTrain(trainId: string, seconds: number): void {
      for (const stop of stops) if (stop.trainId === trainId) stop.arrivalEpochSeconds += seconds;
    },

    setLineState(lineId: string, state: LineState, text = formatDefaultNotice(state, getNowMs())) {
      statusByLineId.set(lineId, { state, text });
    },

    setDown(isEnabled: boolean): void {
      isDown = isEnabled;
    },
  };
}
