import type { HolidayRules } from '@bora/core';

export interface NetworkOverrides {
  lineColours: Record<string, { colour: string; textColour: string }>;
  stationNames: Record<string, string>;
  stationDepthsMeters: Record<string, number>;
  defaultDepthMeters: number;
  holidays: HolidayRules;
}

/** The facts that the GTFS lacks or that Bora shows differently, keyed by GTFS id. */
export const NETWORK_OVERRIDES: NetworkOverrides = {
  lineColours: {
    A: { colour: '#2272DA', textColour: '#FFFFFF' },
    B: { colour: '#FFC61A', textColour: '#1C1C1E' },
    C: { colour: '#00856F', textColour: '#FFFFFF' },
    D: { colour: '#DE2360', textColour: '#FFFFFF' },
  },
  stationNames: { BC: 'Baixa-Chiado' },
  stationDepthsMeters: {
    AP: 18.95,
    AX: 28.4,
    BC: 38.75,
    EN: 25.45,
    MO: 21.95,
    OS: 28.65,
    PA: 24.65,
    RA: 23.15,
    SA: 19.95,
    TP: 19.95,
  },
  defaultDepthMeters: 12,
  holidays: {
    fixedDates: [
      { month: 1, day: 1 },
      { month: 4, day: 25 },
      { month: 5, day: 1 },
      { month: 6, day: 10 },
      { month: 6, day: 13 },
      { month: 8, day: 15 },
      { month: 10, day: 5 },
      { month: 11, day: 1 },
      { month: 12, day: 1 },
      { month: 12, day: 8 },
      { month: 12, day: 25 },
    ],
    // Carnival, Good Friday and Corpus Christi.
    easterOffsetDays: [-47, -2, 60],
  },
};
