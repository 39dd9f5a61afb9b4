/** The operator's codes for stations and lines. Extend these when the network gains either. */
export interface OperatorCodes {
  /** Keyed by a row's `destino`. */
  stationIdByDestinationCode: ReadonlyMap<number, string>;
  /** The line's key in the status reply. */
  statusKeyByLineId: ReadonlyMap<string, string>;
}

export const OPERATOR_CODES: OperatorCodes = {
  stationIdByDestinationCode: new Map([
    [33, 'RB'],
    [34, 'AS'],
    [35, 'PO'],
    [36, 'CM'],
    [37, 'LA'],
    [38, 'SS'],
    [39, 'AV'],
    [40, 'BC'],
    [41, 'TP'],
    [42, 'SP'],
    [43, 'OD'],
    [44, 'LU'],
    [45, 'CG'],
    [46, 'CP'],
    [48, 'RA'],
    [50, 'TE'],
    [51, 'AL'],
    [52, 'AM'],
    [53, 'MM'],
    [54, 'CS'],
    [56, 'BV'],
    [57, 'CH'],
    [59, 'MO'],
    [60, 'AP'],
  ]),
  statusKeyByLineId: new Map([
    ['A', 'azul'],
    ['B', 'amarela'],
    ['C', 'verde'],
    ['D', 'vermelha'],
  ]),
};
