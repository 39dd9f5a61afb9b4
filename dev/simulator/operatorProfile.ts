// The operator's codes and service pattern, as its recorded replies show them. The codes are not
// imported from the relay's adapter, so that a wrong code there fails a test.

export interface LineProfile {
  lineId: string;
  /** The line's key in the status reply. */
  statusKey: string;
  messageTypeKey: string;
  /** Train numbers are zero-padded to this length. */
  trainNumberLength: number;
  /** Weekday midday headway on the section that every train serves. */
  headwaySeconds: number;
  /** Every second train in `directionId` ends at `stationId`. */
  shortTurn?: { directionId: string; stationId: string };
}

export const LINE_PROFILES: LineProfile[] = [
  {
    lineId: 'A',
    statusKey: 'azul',
    messageTypeKey: 'tipo_msg_az',
    trainNumberLength: 3,
    headwaySeconds: 400,
  },
  {
    lineId: 'B',
    statusKey: 'amarela',
    messageTypeKey: 'tipo_msg_am',
    trainNumberLength: 1,
    headwaySeconds: 350,
    shortTurn: { directionId: 'B-OD', stationId: 'CG' },
  },
  {
    lineId: 'C',
    statusKey: 'verde',
    messageTypeKey: 'tipo_msg_vd',
    trainNumberLength: 1,
    headwaySeconds: 350,
  },
  {
    lineId: 'D',
    statusKey: 'vermelha',
    messageTypeKey: 'tipo_msg_vm',
    trainNumberLength: 1,
    headwaySeconds: 420,
  },
];

/** `destino` always names the terminus, even for a train that turns short. */
export const DESTINATION_CODE_BY_DIRECTION_ID: Record<string, string> = {
  'A-RB': '33',
  'A-SP': '42',
  'B-OD': '43',
  'B-RA': '48',
  'C-TE': '50',
  'C-CS': '54',
  'D-SS': '38',
  'D-AP': '60',
};

export interface Platform {
  stationId: string;
  directionId: string;
  /** `duplicate` is a terminal's second departure row; `stale` stopped updating months ago. */
  kind: 'live' | 'duplicate' | 'stale';
}

/** The rows that the operator sends besides one for each boardable station and direction. */
export const EXTRA_PLATFORMS: Platform[] = [
  { stationId: 'TE', directionId: 'C-TE', kind: 'live' },
  { stationId: 'AP', directionId: 'D-AP', kind: 'live' },
  { stationId: 'CS', directionId: 'C-TE', kind: 'duplicate' },
  { stationId: 'SS', directionId: 'D-AP', kind: 'duplicate' },
  { stationId: 'CS', directionId: 'C-CS', kind: 'stale' },
  { stationId: 'SP', directionId: 'A-RB', kind: 'stale' },
  { stationId: 'RB', directionId: 'A-RB', kind: 'stale' },
];
