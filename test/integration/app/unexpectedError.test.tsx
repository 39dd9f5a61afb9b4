import { screen } from '@testing-library/react-native';
import { createTestApp, pressControl, type TestApp } from '../../support/app/testApp';

const ERROR_TITLE = 'Something went wrong';

describe('a screen that throws while rendering', () => {
  let app: TestApp;
  let shouldMapThrow: boolean;
  let consoleErrorSpy: jest.SpyInstance;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
    shouldMapThrow = true;
    app = createTestApp();
    app.dependencies.MapView = function FailingMapView() {
      if (shouldMapThrow) throw new Error('MapView failed to render');
      return null;
    };
    await app.launch('bora://map');
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  it('shows the unexpected-error state without the exception message', () => {
    expect(screen.getByText(ERROR_TITLE)).toBeVisible();
    expect(screen.queryByText(/MapView failed/)).toBeNull();
  });

  it('renders again on retry', async () => {
    shouldMapThrow = false;

    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'List the trains' })).toBeVisible();
  });

  it('stays in the unexpected-error state when the retry throws', async () => {
    await pressControl('Try again');

    expect(screen.getByText(ERROR_TITLE)).toBeVisible();
  });

  it('leaves the other tabs usable', async () => {
    await app.openTab('Stations');

    expect(screen.getByText('Nearby')).toBeVisible();
  });
});
