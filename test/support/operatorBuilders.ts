import { DESTINATION_CODE_BY_DIRECTION_ID } from '../../dev/simulator/operatorProfile';
import { buildLineStatusBody } from '../../dev/simulator/lineStatus';
import { formatOperatorTime, NO_ETA } from '../../dev/simulator/wireFormat';
import { NOW_MS } from './builders';

export interface OperatorRowOptions {
  stationId?: string;
  directionId?: string;
  /** ETA in seconds by train id, soonest first. */
  trains?: Record<string, number>;
  observedMs?: number;
}

/** A row in the operator's wire format. Its defaults match those of `buildArrival`. */
export function buildOperatorRow(options: OperatorRowOptions = {}) {
  const { stationId = 'AM', directionId = 'C-CS', observedMs = NOW_MS } = options;
  const [first, second, third] = Object.entries(options.trains ?? { '21C': 125 });
  return {
    stop_id: stationId,
    cais: `${stationId}1O`,
    hora: formatOperatorTime(observedMs),
    comboio: first?.[0] ?? '',
    tempoChegada1: first?.[1] ?? NO_ETA,
    comboio2: second?.[0] ?? '',
    tempoChegada2: second?.[1] ?? NO_ETA,
    comboio3: third?.[0] ?? '',
    tempoChegada3: third?.[1] ?? NO_ETA,
    destino: DESTINATION_CODE_BY_DIRECTION_ID[directionId],
    sairServico: 0,
  };
}

export function buildOperatorReply(resposta: unknown, codigo = '200') {
  return { resposta, codigo };
}

/** Every line is normal unless `fields` says otherwise. */
export function buildLineStatusReply(fields: Record<string, unknown> = {}) {
  return buildOperatorReply({ ...buildLineStatusBody(new Map()), ...fields });
}
