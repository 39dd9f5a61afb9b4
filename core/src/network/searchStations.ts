import type { Station } from '../models';
import { normalizeText } from '../text/normalizeText';
import type { Network } from './networkTypes';

/** What riders add to a name, as in "estação do Rossio" and "Saldanha metro station". */
const DESCRIPTOR_PATTERN = /^((estacao|metro) (d[aeo] )?)+|( (metro|station))+$/g;

/** 0 for the closest kind of match, -1 for no match. Spaces are ignored: "entrecampos" matches. */
function calculateMatchRank(stationName: string, queryWords: string[]): number {
  const nameWords = normalizeText(stationName).split(' ');
  const joinedName = nameWords.join('');
  const joinedQuery = queryWords.join('');
  return [
    joinedName === joinedQuery,
    joinedName.startsWith(joinedQuery),
    queryWords.every((queryWord) => nameWords.some((word) => word.startsWith(queryWord))),
    joinedName.includes(joinedQuery),
  ].indexOf(true);
}

/** Stations whose name matches `query`, best first, ignoring case, accents and punctuation. */
export function searchStations(network: Network, query: string): Station[] {
  const normalizedQuery = normalizeText(query).replace(DESCRIPTOR_PATTERN, '');
  if (normalizedQuery === '') return [];

  const queryWords = normalizedQuery.split(' ');
  return network.stations
    .map((station) => ({ station, rank: calculateMatchRank(station.name, queryWords) }))
    .filter(({ rank }) => rank !== -1)
    .sort((left, right) => left.rank - right.rank)
    .map(({ station }) => station);
}
