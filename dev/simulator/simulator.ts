import type { LineState } from '@bora/core';
import { buildLineStatusBody, formatDefaultNotice, type LineStatus } from './lineStatus';
import { getPlatformPredictions, predictArrivals } from './predictions';
import { createTraffic, type TrafficOptions, type TrainStop } from './traffic';
import { describeTrain } from './trainSummary';
import { buildWaitingTimeRows, listPlatforms } from './waitingTimes';
import { SERVICE_CLOSED_TEXT, type OperatorReply, type WaitingTimeRow } from './wireFormat';

export type SimulatorOptions = TrafficOptions;
export type Simulator = ReturnType<typeof createSimulator>;

function getById<Item extends { id: string }>(items: Item[], parameter: string, id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new RangeError(`Unknown ${parameter} "${id}"`);
  return item;
}

/** A deterministic metro that answers in the operator's wire format. It reads no clock. */
export function createSimulator(options: SimulatorOptions) {
  const { network } = options;
  const traffic = createTraffic(options);
  const platforms = listPlatforms(network);
  const statusByLineId = new Map<string, LineStatus>();
  const emptyStationIds = new Set<string>();
  let isNight = false;

  const getLineState = (lineId: string) => statusByLineId.get(lineId)?.state ?? 'normal';
  const isLineOpen = (lineId: string) => !isNight && getLineState(lineId) !== 'closed';
  const listRunningTrains = () =>
    traffic.trains.filter((train) => !train.isWithdrawn && isLineOpen(train.lineId));
  const getTrain = (trainId: string) => getById(listRunningTrains(), 'trainId', trainId);

  return {
    /** Runs the trains until `nowMs`. Returns the ground truth: each stop made on the way. */
    advanceTo: (nowMs: number): TrainStop[] => traffic.advanceTo(nowMs, isLineOpen),

    /** The reply to `GET /tempoEspera/Estacao/todos`. */
    getWaitingTimesReply(): OperatorReply<WaitingTimeRow[]> {
      if (isNight) return { resposta: SERVICE_CLOSED_TEXT, codigo: '500' };
      const index = predictArrivals(listRunningTrains(), traffic.getNowMs());
      const rows = buildWaitingTimeRows(
        platforms,
        ({ stationId, directionId }) =>
          emptyStationIds.has(stationId)
            ? []
            : getPlatformPredictions(index, directionId, stationId),
        traffic.getNowMs(),
      );
      return { resposta: rows, codigo: '200' };
    },

    /** The reply to `GET /estadoLinha/todos`. */
    getLineStatusReply: (): OperatorReply<Record<string, string>> => ({
      resposta: isNight ? SERVICE_CLOSED_TEXT : buildLineStatusBody(statusByLineId),
      codigo: '200',
    }),

    getState: () => ({
      isNight,
      emptyStationIds: [...emptyStationIds],
      lines: network.lines.map((line) => ({ ...line, state: getLineState(line.id) })),
      trains: listRunningTrains().map((train) => describeTrain(train, traffic.getNowMs())),
    }),

    /** Moves every prediction of the train by `seconds` at once, past its turnarounds too. */
    delayTrain(trainId: string, seconds: number): void {
      const train = getTrain(trainId);
      train.delaySeconds += seconds;
      train.nextDepartureMs += seconds * 1000;
    },

    /** A held train stands still, so its ETAs stop counting down. */
    setTrainHeld(trainId: string, isHeld: boolean): void {
      getTrain(trainId).holdSeconds = isHeld ? Infinity : 0;
    },

    /** The train vanishes; another id takes over its next trip. */
    withdrawTrain(trainId: string): void {
      const train = getTrain(trainId);
      train.isWithdrawn = true;
      train.holdSeconds = 0;
    },

    setLineState(lineId: string, state: LineState, notice?: string): void {
      const text = notice ?? formatDefaultNotice(state, traffic.getNowMs());
      statusByLineId.set(getById(network.lines, 'lineId', lineId).id, { state, text });
    },

    setStationEmpty(stationId: string, isEmpty: boolean): void {
      const station = getById(network.stations, 'stationId', stationId);
      if (isEmpty) emptyStationIds.add(station.id);
      else emptyStationIds.delete(station.id);
    },

    setNight(isEnabled: boolean): void {
      isNight = isEnabled;
    },
  };
}
