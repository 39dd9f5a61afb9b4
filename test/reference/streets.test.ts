import { readFileSync } from 'node:fs';
import {
  calculateDistanceMeters,
  createStreetGeocoder,
  createStreetRouter,
  getStation,
  loadNetwork,
  parseStreetDataset,
} from '@bora/core';
import { describeReference, getReferencePath } from '../support/referenceData';
import { ADDRESS_FORMS, formatAddress, sampleEvenly } from '../support/streets/addressForms';
import { compileExtract } from '../support/streets/compileExtract';

const BUILD_TIMEOUT_MS = 180_000;
const ADDRESSES_PER_FORM = 250;
const FORM_NAMES = Object.keys(ADDRESS_FORMS);

function buildCity(fileName: string) {
  const { json, byteCount, addresses } = compileExtract(getReferencePath(`osm/${fileName}`));
  const dataset = parseStreetDataset(json);
  return {
    byteCount,
    addresses,
    router: createStreetRouter(dataset),
    geocoder: createStreetGeocoder(dataset),
  };
}

type City = ReturnType<typeof buildCity>;

/** Each form gets a different sample of the addresses. */
async function measureAccuracy({ addresses, geocoder }: City, formName: string): Promise<number> {
  const sample = sampleEvenly(addresses, ADDRESSES_PER_FORM, FORM_NAMES.indexOf(formName));
  let correctCount = 0;
  for (const address of sample) {
    const [match] = await geocoder.findAddresses(formatAddress(address, formName));
    if (match && calculateDistanceMeters(match, address) <= 50) correctCount++;
  }
  return correctCount / sample.length;
}

describeReference('Lisbon streets', () => {
  let lisbon: City;

  beforeAll(() => {
    lisbon = buildCity('lisbon.osm.pbf');
  }, BUILD_TIMEOUT_MS);

  it('is at most 2 MB gzipped', () => {
    expect(lisbon.byteCount).toBeLessThanOrEqual(2_000_000);
  });

  it("is within 5 % of Routino's distance on 97 % of the reference walks", async () => {
    const { walks } = JSON.parse(
      readFileSync(getReferencePath('osm/reference-walks-lisbon.json'), 'utf8'),
    );
    let matchingCount = 0;
    for (const { from, to, metres } of walks) {
      const route = await lisbon.router.calculateWalkingRoute(from, to);
      if (route && Math.abs(route.distanceMeters / metres - 1) <= 0.05) matchingCount++;
    }
    expect(matchingCount / walks.length).toBeGreaterThanOrEqual(0.97);
  });

  it('reaches every station from the previous one on its line', async () => {
    const network = loadNetwork();
    for (const { stationIds } of network.directions) {
      const stations = stationIds.map((stationId) => getStation(network, stationId));
      for (const [index, station] of stations.slice(1).entries()) {
        const routes = await lisbon.router.calculateStationRoutes(stations[index], [station]);
        expect(routes).toMatchObject([{ stationId: station.id }]);
      }
    }
  });

  it.each(FORM_NAMES)('resolves 95 %% of addresses typed %s to within 50 m', async (formName) => {
    expect(await measureAccuracy(lisbon, formName)).toBeGreaterThanOrEqual(0.95);
  });

  it.each([
    ['Av. Almirante Reis 100', 'Avenida Almirante Reis 100'],
    ['avenida almirante reis, nº 100', 'Avenida Almirante Reis 100'],
    ['100 Almirante Reis', 'Avenida Almirante Reis 100'],
    ['Av Almirante Reis 100, 2º Esq, 1150-022 Lisboa', 'Avenida Almirante Reis 100'],
    ['R. Augusta', 'Rua Augusta'],
    ['rua agusta', 'Rua Augusta'],
    ['Gulbenkian', 'Jardim Gulbenkian'],
    ['Fundação Gulbenkian, Av. de Berna 45A, 1067-001 Lisboa, Portugal', 'Avenida de Berna 45A'],
    ['Rua da Rosa 100, Bairro Alto, Lisboa', 'Rua da Rosa 100'],
    ['Colombo', 'Centro Comercial Colombo'],
    ['Belem Tower', 'Torre de Belém'],
  ])('resolves "%s" to %s', async (query, expectedLabel) => {
    const [match] = await lisbon.geocoder.findAddresses(query);
    expect(match.label).toBe(expectedLabel);
  });

  it('suggests streets, not landmarks, for a street type alone', async () => {
    const [match] = await lisbon.geocoder.findAddresses('rua');
    expect(match.precision).toBe('street');
  });

  it('lists "Rua 1º de Maio" in several neighbourhoods', async () => {
    const matches = await lisbon.geocoder.findAddresses('Rua 1º de Maio');
    expect(new Set(matches.map(({ neighbourhood }) => neighbourhood)).size).toBeGreaterThan(5);
  });

  it.each([
    'Rua Que Não Existe 5',
    '10 Downing Street',
    '221B Baker Street',
    'Avenida Paulista 1000',
    'Avenida dos Aliados',
    'Rua de Santa Catarina 100, Porto',
    'Rua Falsa 123',
    'asdfgh',
  ])('finds nothing for "%s"', async (query) => {
    expect(await lisbon.geocoder.findAddresses(query)).toEqual([]);
  });
});

describeReference('Copenhagen streets, which have missing node references', () => {
  let copenhagen: City;

  beforeAll(() => {
    copenhagen = buildCity('copenhagen.osm.pbf');
  }, BUILD_TIMEOUT_MS);

  it.each(FORM_NAMES)('resolves 95 %% of addresses typed %s to within 50 m', async (formName) => {
    expect(await measureAccuracy(copenhagen, formName)).toBeGreaterThanOrEqual(0.95);
  });
});
