import type { Coordinates, Network } from '@bora/core';
import {
  compileDataset,
  compressDataset,
} from '../../scripts/build-streets/compile/compileDataset';
import { createEmptySource, type StreetSource } from '../../scripts/build-streets/streetSource';
import {
  buildGridPaths,
  findNearestJunction,
  getGridCoordinates,
  GRID_ORIGIN,
  listOffsets,
  type GridPosition,
} from './sampleGrid';

/** An exact number, an interpolated one, a street and a named place. */
export const SAMPLE_ADDRESSES = [
  'Rua da Amostra 42',
  'Avenida da Amostra 15',
  'Rua Exemplo de Saldanha',
  'Jardim Exemplo de Oriente',
];

const STREET_HALF_LENGTH_BLOCKS = 2;
const HOUSE_NUMBERS_PER_BLOCK = 20;
const HOUSE_SETBACK_BLOCKS = 0.1;
const ENTRANCE_OFFSET_BLOCKS = 0.4;

/** Locates a point by its blocks along a street from the centre, and across the street. */
type StreetAxis = (along: number, across: number) => Coordinates;

/** Invented streets around every station, as gzipped bytes in the format of `build:streets`. */
export function buildSampleDataset(network: Network): Buffer {
  const source = createEmptySource('Generated sample; not real streets');
  source.paths = buildGridPaths([GRID_ORIGIN, ...network.stations].map(findNearestJunction));

  addNeighbourhood(source, findNearestJunction(GRID_ORIGIN), 'Bairro da Amostra', 'da Amostra');
  for (const station of network.stations) {
    const centre = findNearestJunction(station);
    addNeighbourhood(source, centre, station.name, `Exemplo de ${station.name}`);
    for (const locate of Object.values(getStreetAxes(centre))) {
      source.entrances.push({ ...locate(ENTRANCE_OFFSET_BLOCKS, 0), name: station.name });
    }
  }
  return compressDataset(compileDataset(source));
}

function getStreetAxes({
  column,
  row,
}: GridPosition): Record<'eastWest' | 'northSouth', StreetAxis> {
  return {
    eastWest: (along, across) => getGridCoordinates({ column: column + along, row: row + across }),
    northSouth: (along, across) =>
      getGridCoordinates({ column: column + across, row: row + along }),
  };
}

/** Two named streets that cross at `centre`, with a garden and a café beside them. */
function addNeighbourhood(
  source: StreetSource,
  centre: GridPosition,
  name: string,
  nameSuffix: string,
): void {
  const { eastWest, northSouth } = getStreetAxes(centre);
  addStreet(source, `Rua ${nameSuffix}`, eastWest);
  addStreet(source, `Avenida ${nameSuffix}`, northSouth);
  source.localities.push({ name, aliases: [], kind: 'neighbourhood', ...eastWest(0, 0) });
  source.places.push(
    { name: `Jardim ${nameSuffix}`, aliases: [], importance: 0.8, ...eastWest(1.5, 1.2) },
    { name: `Café ${nameSuffix}`, aliases: [], importance: 0.2, ...eastWest(-1.5, -0.1) },
  );
}

/** Only the houses at junctions have addresses, so the others demonstrate interpolation. */
function addStreet(source: StreetSource, streetName: string, locate: StreetAxis): void {
  const offsets = listOffsets(STREET_HALF_LENGTH_BLOCKS);
  source.streetWays.push({
    name: streetName,
    aliases: [],
    nodes: offsets.map((along) => locate(along, 0)),
  });
  offsets.forEach((along, index) => {
    const oddNumber = index * HOUSE_NUMBERS_PER_BLOCK + 1;
    source.addresses.push(
      { streetName, houseNumber: String(oddNumber), ...locate(along, HOUSE_SETBACK_BLOCKS) },
      { streetName, houseNumber: String(oddNumber + 1), ...locate(along, -HOUSE_SETBACK_BLOCKS) },
    );
  });
}
