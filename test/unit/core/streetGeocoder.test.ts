import { createStreetGeocoder } from '@bora/core';
import {
  buildAddress,
  buildDataset,
  buildNode,
  buildWay,
  getPosition,
} from '../../support/streets/osmBuilders';

const AVENUE = 'Avenida Almirante Reis';
const OTHER_STREET_NAMES = [
  'Rua Augusta',
  'Rua Augusto Rosa',
  'Rua de São Bento',
  'Rua de Santa Marta',
  'Rua da Boavista',
  'Rua Doutor António Cândido',
  'Rua Prof. Lima Basto',
  'Avenida Engenheiro Duarte Pacheco',
  'Avenida General Roçadas',
  'Avenida 24 de Julho',
  'Avenida António Augusto de Aguiar',
  'Avenida dos Estados Unidos da América',
  'Praça Dom Pedro IV',
  'Travessa da Boa-Hora',
  'Calçada do Embaixador Teixeira',
  'Vila Maia Rua 1',
  'Rua A',
  'Rua 4',
];

const geocoder = createStreetGeocoder(
  buildDataset(
    buildWay('0,0 500,0 1000,0', { name: AVENUE }),
    buildAddress([100, 10], AVENUE, '100'),
    buildAddress([110, 10], AVENUE, '100-A'),
    buildAddress([300, 10], AVENUE, '120'),
    buildAddress([600, -10], AVENUE, '101'),
    buildAddress([800, -10], AVENUE, '121'),
    buildWay('0,100 500,100', { name: 'Avenida 5 de Outubro' }),
    buildAddress([50, 110], 'Avenida 5 de Outubro', '12'),
    buildWay('0,200 500,200', { name: 'Rua Áurea', alt_name: 'Rua do Ouro' }),
    ...OTHER_STREET_NAMES.map((name, index) => buildWay(`${index},900 ${index},990`, { name })),
    buildWay('0,500 100,500', { name: 'Rua 1º de Maio' }),
    buildWay('8000,0 8100,0', { name: 'Rua 1º de Maio' }),
    buildNode([0, 50], { place: 'suburb', name: 'Arroios' }),
    buildNode([8000, 50], { place: 'suburb', name: 'Alcântara' }),
    buildNode([0, 20], { railway: 'subway_entrance', name: 'Intendente' }),
    buildNode([0, 70], { tourism: 'hostel', name: 'Metro Hostel' }),
    buildNode([900, 300], { railway: 'station', station: 'subway', name: 'Rossio' }),
    buildNode([400, 400], { tourism: 'museum', name: 'Museu Calouste Gulbenkian' }),
    buildNode([400, 300], { railway: 'station', name: 'Avenida' }),
  ),
);

async function findBestMatch(query: string) {
  const [match] = await geocoder.findAddresses(query);
  return match && { ...match, position: getPosition(match) };
}

describe('house numbers', () => {
  it.each([
    'Av. Almirante Reis 100',
    'avenida almirante reis, nº 100',
    '100 Almirante Reis',
    'Av Almirante Reis 100, 2º Esq, 1150-022 Lisboa',
    'AVENIDA ALMIRANTE REIS N.º100',
    'av.alm.reis,100',
    'Avenida Almirante Reis100',
    '  Avenida   Almirante Reis ,, 100 . ',
    'Avenida Almirante Reis 100-102',
    '100-102, Avenida Almirante Reis, Lisboa, Portugal',
    'Avenida Almirante Reis 100 R/C Dto.',
    'Avenida Almirante Reis 100, 3.º B',
    'Avenida Almirante Reis 100, segundo andar',
    'Avenida Almirante Reis 100, Edifício Sol, Arroios',
    'Avenida Almirante Reis 100, 1150-0',
    'Avenida Almirante Reis 100, Lisb',
    'Avenida Almirante Reis 100, Lisbao',
    'Avenida Almirante Reis 100, Lissabon',
    'Avenida Almirante Reis 100 apartment 3',
    'Avenida Almirante Reis 100 Intendente',
    'Avenida Almirante Reis 100, Bairro das Colónias, Lisboa',
    'Avenida Almirante Reis 100, Arroios, Portogallo',
    'Hotel Lis, Av. Almirante Reis 100, 1150-022 Lisboa, Portugal',
    'Hotel Lis, 100, Avenida Almirante Reis, Anjos, Arroios, Lisboa, 1150-022, Portugal',
    'Hotel Lis, Almirante Reis 100, Lisboa',
    'Almirante Reis, 100 Arroios',
    '1150-022 Lisboa, Avenida Almirante Reis 100',
    'Avenida Almirnate Reis 100',
    'Rua Almirante Reis 100',
  ])('finds the exact house for "%s"', async (query) => {
    expect(await findBestMatch(query)).toMatchObject({
      label: `${AVENUE} 100`,
      precision: 'exact',
      position: [100, 10],
    });
  });

  it.each(['100A', '100 a', '100-A'])('tells %s from 100', async (houseNumber) => {
    expect(await findBestMatch(`${AVENUE} ${houseNumber}`)).toMatchObject({
      label: `${AVENUE} 100A`,
      position: [110, 10],
    });
  });

  it('approximates an unknown letter by the same number', async () => {
    expect(await findBestMatch(`${AVENUE} 120C`)).toMatchObject({
      precision: 'interpolated',
      position: [300, 10],
    });
  });

  it.each([
    ['even', 110, 10],
    ['odd', 111, -10],
  ])('interpolates an %s number on its own side', async (_parity, number, expectedY) => {
    expect(await findBestMatch(`${AVENUE} ${number}`)).toMatchObject({
      precision: 'interpolated',
      position: [expect.any(Number), expectedY],
    });
  });

  it('interpolates in proportion to the number', async () => {
    expect(await findBestMatch(`${AVENUE} 105`)).toMatchObject({ position: [640, -10] });
  });

  it('falls back to the street for a number outside the known range', async () => {
    expect(await findBestMatch(`${AVENUE} 900`)).toMatchObject({
      label: AVENUE,
      precision: 'street',
      position: [500, 0],
    });
  });

  it('falls back to the nearer end of the street for a number just outside that range', async () => {
    expect(await findBestMatch(`${AVENUE} 96`)).toMatchObject({
      label: AVENUE,
      precision: 'street',
      position: [100, 10],
    });
  });

  it.each(['Av. 5 de Outubro 12', '12 Avenida 5 de Outubro', 'Av. Cinco de Outubro, 12'])(
    'tells the house number from the number in the name in "%s"',
    async (query) => {
      expect(await findBestMatch(query)).toMatchObject({ label: 'Avenida 5 de Outubro 12' });
    },
  );
});

describe('names', () => {
  it.each([
    ['R. Augusta', 'Rua Augusta'],
    ['rua agusta', 'Rua Augusta'],
    ['ua Augusta', 'Rua Augusta'],
    ['Rua dda Boavista', 'Rua da Boavista'],
    ['Rua dw São Bento', 'Rua de São Bento'],
    ['RuaAugusta', 'Rua Augusta'],
    ['Rua de São Bento'.normalize('NFD'), 'Rua de São Bento'],
    ['R. S. Bento', 'Rua de São Bento'],
    ['rua sta. marta', 'Rua de Santa Marta'],
    ['Rua da Boa Vista', 'Rua da Boavista'],
    ['Rua Dr. Antonio Candido', 'Rua Doutor António Cândido'],
    ['Rua António Cândido', 'Rua Doutor António Cândido'],
    ['Rua do Professor Lima Basto', 'Rua Prof. Lima Basto'],
    ['Av.ª Eng.º Duarte Pacheco', 'Avenida Engenheiro Duarte Pacheco'],
    ['Av Gen. Rocadas', 'Avenida General Roçadas'],
    ['Avenida Vinte e Quatro de Julho', 'Avenida 24 de Julho'],
    ['Av. António A. Aguiar', 'Avenida António Augusto de Aguiar'],
    ['Av. dos E.U.A.', 'Avenida dos Estados Unidos da América'],
    ['Pç. D. Pedro IV', 'Praça Dom Pedro IV'],
    ['Praça Dom Pedro 4', 'Praça Dom Pedro IV'],
    ['Augusta Street', 'Rua Augusta'],
    ['Gulbenkian Museum', 'Museu Calouste Gulbenkian'],
    ['Estação do Rossio', 'Rossio'],
    ['Rossio metro', 'Rossio'],
    ['Tv boa hora', 'Travessa da Boa-Hora'],
    ['Cç. Emb. Teixeira', 'Calçada do Embaixador Teixeira'],
    ['Rua Primeiro de Maio, Alcântara', 'Rua 1º de Maio'],
    ['Rua do Ouro', 'Rua Áurea'],
    ['Rua A 7', 'Rua A'],
    ['Rua 4, 7', 'Rua 4'],
  ])('reads "%s" as %s', async (query, expectedLabel) => {
    expect(await findBestMatch(query)).toMatchObject({ label: expectedLabel });
  });

  it.each(['Gulbenkian', 'gulb', 'Gulbenkain'])('finds a place from "%s"', async (query) => {
    expect(await findBestMatch(query)).toMatchObject({
      label: 'Museu Calouste Gulbenkian',
      precision: 'place',
    });
  });

  it('ranks a landmark above a shop with a shorter name', async () => {
    const dataset = buildDataset(
      buildWay('0,0 100,0'),
      buildNode([0, 50], { amenity: 'pharmacy', name: 'Farmácia Colombo' }),
      buildNode([0, 90], { shop: 'mall', name: 'Centro Comercial Colombo' }),
    );
    const [match] = await createStreetGeocoder(dataset).findAddresses('Colombo');
    expect(match.label).toBe('Centro Comercial Colombo');
  });

  it('suggests the street after every keystroke from the second', async () => {
    const address = 'Av. Almirante Reis, n.º 100, 2º Esq, 1150-022 Lisboa';
    for (let length = 2; length <= address.length; length++) {
      const matches = await geocoder.findAddresses(address.slice(0, length));
      expect(matches.map(({ label }) => label)).toContainEqual(expect.stringContaining(AVENUE));
    }
  });
});

describe('streets with the same name', () => {
  it('returns each with its neighbourhood', async () => {
    expect(await geocoder.findAddresses('Rua 1º de Maio')).toMatchObject([
      { label: 'Rua 1º de Maio, Arroios', neighbourhood: 'Arroios' },
      { label: 'Rua 1º de Maio, Alcântara', neighbourhood: 'Alcântara' },
    ]);
  });

  it('returns only the one in the neighbourhood that the query names', async () => {
    expect(await geocoder.findAddresses('Rua 1 de Maio 3, Alcantara')).toMatchObject([
      { neighbourhood: 'Alcântara' },
    ]);
  });
});

describe('queries without a match', () => {
  it.each([
    'Rua Que Não Existe 5',
    '10 Downing Street',
    'Rua Augusta 10, Porto',
    'Rua Augusta 10, 4000-123 Porto, Portugal',
    'Rua Que Não Existe 5, Arroios, Lisboa',
    'Rua Que Não Existe 5, Rua Augusta',
    'Hotel Lis, Rua Que Não Existe 5, Lisboa',
    'Main Street 1',
    'Metro Arroios',
    'Travessa Augusta',
    'Avenida Almirante Gago Coutinho 100',
    'Avenida Almirnate Ries',
    'Avenida 6 de Outubro',
    'Avenida da Pz 4',
    'Rua 25',
    'rusa',
    '1150-022',
    '',
    ' , . ',
    '🚇🚇',
    '(.*)[',
  ])('finds nothing for "%s"', async (query) => {
    expect(await geocoder.findAddresses(query)).toEqual([]);
  });

  it('finds nothing for a very long text', async () => {
    expect(await geocoder.findAddresses('Rua Augusta '.repeat(10_000))).toEqual([]);
  });

  it('finds nothing in a dataset without names', async () => {
    const emptyGeocoder = createStreetGeocoder(buildDataset(buildWay('0,0 100,0')));
    expect(await emptyGeocoder.findAddresses('Rua Augusta')).toEqual([]);
  });
});
