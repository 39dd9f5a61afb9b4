import type { Direction, Line, Station } from '../models';

export interface NetworkLine extends Line {
  /** The two letters on the line's badge. */
  shortName: string;
  /** Text colour with 4.5:1 contrast on `colour`. */
  textColour: string;
}

/** The contents of `network.json`. */
export interface Network {
  lines: NetworkLine[];
  stations: Station[];
  directions: Direction[];
}
