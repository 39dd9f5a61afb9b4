import { screen, within } from '@testing-library/react-native';
import { saveAlert } from '@/stores/alertsStore';
import { toggleFavorite } from '@/stores/favoritesStore';
import { buildStoredAlert } from '../../support/app/storedAlerts';
import { createTestApp, pressControl, typeText, type TestApp } from '../../support/app/testApp';
import { buildArrival, NOW_MS } from '../../support/builders';

const NIGHT = '2027-01-12T03:00:00.000Z';

const getCard = (stationName: string) => within(screen.getByRole('button', { name: stationName }));

describe('Stations', () => {
  let app: TestApp;
  beforeEach(() => {
    app = createTestApp();
  });

  it('shows skeletons until the first poll and the first fix arrive', async () => {
    toggleFavorite('CS');
    app.relay.on('GET /arrivals', () => new Promise(() => {}));
    app.location.initialFix = null;
    await app.launch();

    expect(screen.getByLabelText('To Telheiras, Loading times')).toBeOnTheScreen();
    expect(screen.getByLabelText('Finding nearby stations')).toBeOnTheScreen();
  });

  it('shows the walk and the next wait per direction of a nearby station', async () => {
    app.relay.feed.arrivals = [
      buildArrival(),
      buildArrival({ directionId: 'D-AP', etaSeconds: 20 }),
    ];
    await app.launch();

    const card = getCard('Alameda');
    expect(card.getByText('7 min')).toBeOnTheScreen();
    expect(card.getByLabelText(/^To Cais do Sodré/)).toHaveTextContent('2:05');
    expect(card.getByLabelText(/^To Aeroporto/)).toHaveTextContent('Arriving');
    expect(card.getByLabelText(/^To Telheiras/)).toHaveTextContent('No live times');
  });

  it('removes the empty state once a station is starred', async () => {
    await app.launch();
    expect(screen.getByText('Add a favourite by tapping the star on a station')).toBeOnTheScreen();

    await pressControl('Arroios');
    await pressControl('Add to favourites');
    await pressControl('Back');

    expect(screen.queryByText(/^Add a favourite/)).toBeNull();
  });

  it('leads a favourite with the first reachable train', async () => {
    toggleFavorite('AM');
    app.relay.feed.arrivals = [buildArrival(), buildArrival({ trainId: '22C', etaSeconds: 428 })];
    await app.launch();

    expect(screen.getByText('Leave now for the 08:09 to Cais do Sodré')).toBeOnTheScreen();
  });

  it('shows the other favourites when one has an unknown stationId', async () => {
    toggleFavorite('ZZ');
    toggleFavorite('RO');
    await app.launch();

    expect(screen.getByText('Rossio')).toBeOnTheScreen();
  });

  it('shows an active alert with its cancel button', async () => {
    saveAlert(buildStoredAlert());
    await app.launch();

    expect(screen.getByLabelText(/^Cancel alert/)).toBeOnTheScreen();
  });

  it('marks the directions of a disrupted line', async () => {
    app.relay.feed.lineStates = { D: 'disrupted' };
    await app.launch();

    expect(getCard('Alameda').getAllByLabelText('Red line delays')).toHaveLength(2);
  });

  it('offers an address and all stations in place of nearby ones without an origin', async () => {
    app.location.access = 'denied';
    await app.launch();

    expect(screen.getByText('Enter an address')).toBeOnTheScreen();
    expect(screen.getByText('Amadora Este')).toBeOnTheScreen();
    expect(screen.queryByText('Nearby')).toBeNull();
  });

  it('asks for the location when the rider has not been asked yet', async () => {
    app.location.access = 'undetermined';
    await app.launch();

    await pressControl('Use my location');

    expect(screen.getByText('Nearby')).toBeOnTheScreen();
  });

  it('says when the origin is far from the network', async () => {
    app.location.initialFix = { lat: 41.15, lon: -8.61 };
    await app.launch();

    expect(screen.getByText('No station within walking distance')).toBeOnTheScreen();
  });

  it('replaces the sections with search results', async () => {
    await app.launch();

    await typeText('Search stations', ' marques ');

    expect(screen.getByText('Marquês de Pombal')).toBeOnTheScreen();
    expect(screen.queryByText('Favourites')).toBeNull();
  });

  it('says when no station matches', async () => {
    await app.launch();

    await typeText('Search stations', 'Belém');

    expect(screen.getByText('No station found')).toBeOnTheScreen();
  });

  it('gives the first train while the metro is closed', async () => {
    app.relay.clockOffsetMs = Date.parse(NIGHT) - NOW_MS;
    await app.launch();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /The metro is closed.*First train at 06:30/,
    );
  });

  it('counts down to a live train while the timetable says closed', async () => {
    app.relay.clockOffsetMs = Date.parse(NIGHT) - NOW_MS;
    app.relay.feed.arrivals = [buildArrival({ fetchedAt: NIGHT })];
    await app.launch();

    expect(screen.getByText('2:05')).toBeOnTheScreen();
    expect(screen.queryByText(/The metro is closed|First train/)).toBeNull();
  });
});
