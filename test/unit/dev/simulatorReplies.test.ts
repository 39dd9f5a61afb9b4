import { loadNetwork } from '@bora/core';
import {
  createSimulator,
  NO_VARIABILITY,
  type Simulator,
  type SimulatorOptions,
  type WaitingTimeRow,
} from '../../../dev/simulator';
import { parseOperatorTime } from '../../../dev/simulator/wireFormat';
import { NOW_MS } from '../../support/builders';

const network = loadNetwork();

function createPunctualSimulator(options: Partial<SimulatorOptions> = {}): Simulator {
  return createSimulator({
    network,
    seed: 1,
    startMs: NOW_MS,
    variability: NO_VARIABILITY,
    ...options,
  });
}

function listRows(simulator: Simulator, stationId?: string): WaitingTimeRow[] {
  const rows = simulator.getWaitingTimesReply().resposta as WaitingTimeRow[];
  return rows.filter((row) => stationId === undefined || row.stop_id === stationId);
}

function getRow(simulator: Simulator, stationId: string, destinationCode: string) {
  return listRows(simulator, stationId).find((row) => row.destino === destinationCode)!;
}

function listTrains(row: WaitingTimeRow) {
  return [
    { id: row.comboio, eta: row.tempoChegada1 },
    { id: row.comboio2, eta: row.tempoChegada2 },
    { id: row.comboio3, eta: row.tempoChegada3 },
  ].map(({ id, eta }) => ({
    id,
    eta,
    arrivalMs: parseOperatorTime(row.hora) + Number(eta) * 1000,
  }));
}

/** Rossio towards Cais do Sodré is far enough from Telheiras that its second train has left there. */
function listRossioTrains(simulator: Simulator) {
  return listTrains(getRow(simulator, 'RO', '54'));
}

function findRossioTrain(simulator: Simulator, trainId: string) {
  return listRossioTrains(simulator).find((train) => train.id === trainId);
}

function runUntilRossio(simulator: Simulator, trainId: string): number {
  const stops = simulator.advanceTo(NOW_MS + 1_800_000);
  return stops.find((stop) => stop.trainId === trainId && stop.stationId === 'RO')!.arrivalMs;
}

describe('simulated waiting times', () => {
  it('has 111 rows', () => {
    expect(listRows(createPunctualSimulator())).toHaveLength(111);
  });

  it('has three stale rows with no times', () => {
    const rows = listRows(createPunctualSimulator()).filter((row) => row.hora < '2027');
    expect(rows.map((row) => row.tempoChegada1)).toEqual(['--', '--', '--']);
  });

  it('writes hora in Lisbon summer time', () => {
    const simulator = createPunctualSimulator({ startMs: Date.parse('2027-07-01T07:00:00Z') });
    expect(listRows(simulator)[0].hora).toBe('20270701080000');
  });

  it('predicts the real arrival of a punctual train', () => {
    const simulator = createPunctualSimulator();
    const [, train] = listRossioTrains(simulator);
    expect(runUntilRossio(simulator, train.id)).toBe(train.arrivalMs);
  });

  it('does not foresee slow running', () => {
    const simulator = createPunctualSimulator({ slowdownFactorByLineId: { C: 1.25 } });
    const [, train] = listRossioTrains(simulator);
    const realWaitMs = runUntilRossio(simulator, train.id) - NOW_MS;
    expect(realWaitMs / (train.arrivalMs - NOW_MS)).toBeCloseTo(1.25, 1);
  });

  it('predicts through the turnaround', () => {
    const simulator = createPunctualSimulator();
    const [train] = listRossioTrains(simulator);
    expect(listTrains(getRow(simulator, 'CS', '50')).map(({ id }) => id)).toContain(train.id);
  });

  it('lists only through trains in the Campo Grande row towards Odivelas', () => {
    const [first, second] = listTrains(getRow(createPunctualSimulator(), 'CG', '43'));
    expect(second.arrivalMs - first.arrivalMs).toBe(2 * 350_000);
  });
});

describe('simulator controls', () => {
  let simulator: Simulator;
  let train: ReturnType<typeof listTrains>[number];

  beforeEach(() => {
    simulator = createPunctualSimulator();
    train = listRossioTrains(simulator)[1];
  });

  it('moves the prediction of a delayed train at once', () => {
    simulator.delayTrain(train.id, 60);
    expect(findRossioTrain(simulator, train.id)?.arrivalMs).toBe(train.arrivalMs + 60_000);
  });

  it('moves the real arrival of a delayed train', () => {
    simulator.delayTrain(train.id, 60);
    expect(runUntilRossio(simulator, train.id)).toBe(train.arrivalMs + 60_000);
  });

  it('keeps the ETA of a held train constant', () => {
    simulator.setTrainHeld(train.id, true);
    simulator.advanceTo(NOW_MS + 35_000);
    expect(findRossioTrain(simulator, train.id)?.eta).toBe(train.eta);
  });

  it('moves a released train on', () => {
    simulator.setTrainHeld(train.id, true);
    simulator.advanceTo(NOW_MS + 35_000);
    simulator.setTrainHeld(train.id, false);
    expect(runUntilRossio(simulator, train.id)).toBe(train.arrivalMs + 35_000);
  });

  it('removes a withdrawn train from every row', () => {
    simulator.withdrawTrain(train.id);
    const listedIds = listRows(simulator)
      .flatMap(listTrains)
      .map(({ id }) => id);
    expect(listedIds).not.toContain(train.id);
  });

  it('names an unknown train in its error', () => {
    expect(() => simulator.withdrawTrain('99Z')).toThrow('Unknown trainId "99Z"');
  });

  it('reports a disrupted line with its notice', () => {
    simulator.setLineState('D', 'disrupted', 'Atrasos.');
    expect(simulator.getLineStatusReply().resposta).toMatchObject({
      vermelha: 'Atrasos.',
      vermelha_curta: 'condicionada',
      azul_curta: 'normal',
    });
  });

  it('lists no train on a closed line', () => {
    simulator.setLineState('C', 'closed');
    expect(listRossioTrains(simulator).map(({ eta }) => eta)).toEqual(['--', '--', '--']);
  });

  it('lists no train at an emptied station', () => {
    simulator.setStationEmpty('RO', true);
    expect(listRows(simulator, 'RO').map((row) => row.tempoChegada1)).toEqual(['--', '--']);
  });

  it('replies with the closed error at night', () => {
    simulator.setNight(true);
    expect(simulator.getWaitingTimesReply()).toEqual({
      resposta: 'Circulação encerrada',
      codigo: '500',
    });
  });
});
