import type { Direction, Line, Station } from '../models';
import type { DayType, HolidayRules } from '../time';

export interface NetworkLine extends Line {
  /** The two letters on the line's badge. */
  shortName: string;
  /** Text colour with 4.5:1 contrast on `colour`. */
  textColour: string;
}

/** A train at `startSeconds`, then one every `headwaySeconds` until the next band starts. */
export type HeadwayBand = [startSeconds: number, headwaySeconds: number];

/**
 * The trains that run from one station to a direction's terminus on one day type. Seconds count
 * from the start of the service day, as in GTFS, so they exceed 24 h after midnight.
 */
export interface PlatformSchedule {
  firstTrainSeconds: number;
  lastTrainSeconds: number;
  headwayBands: HeadwayBand[];
}

/** Keyed by direction id, then by the id of each boardable station. */
export type DaySchedule = Record<string, Record<string, PlatformSchedule>>;

/** The contents of `network.json`. */
export interface Network {
  lines: NetworkLine[];
  stations: Station[];
  directions: Direction[];
  holidays: HolidayRules;
  schedules: Record<DayType, DaySchedule>;
}
