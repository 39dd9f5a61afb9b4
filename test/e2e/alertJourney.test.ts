import { formatClockTime } from '@bora/core';
import {
  APP_LOAD_TIMEOUT_MS,
  startPreview,
  type AppSession,
  type Preview,
} from '../support/preview';
import { waitUntil } from '../support/waitUntil';

const DELAY_SECONDS = 120;
/** 240 m from Alameda: the third train is reachable however long the app takes to load. */
const RIDER_LOCATION = { lat: 38.7365, lon: -9.1315 };

let preview: Preview;
let app: AppSession;

jest.setTimeout(APP_LOAD_TIMEOUT_MS);

beforeAll(async () => {
  preview = await startPreview();
  app = await preview.startSession({ location: RIDER_LOCATION });
});

afterAll(async () => {
  await app?.stop();
  await preview?.stop();
});

const getButton = (name: string | RegExp) => app.page.getByRole('button', { name });

it('goes from a station to an alert, follows a delay and opens the notification', async () => {
  await app.openApp();
  await getButton(/^Alameda/).click();

  await getButton(/^Leave-now alert, \d\d:\d\d to Cais do Sodré/)
    .last()
    .click();
  const creationResponse = app.page.waitForResponse((response) => response.status() === 201);
  await getButton('Set alert').click();
  const { id, leaveAt, trainId } = await (await creationResponse).json();
  const fetchAlert = async () => (await fetch(`${app.relayUrl}/alerts/${id}`)).json();

  await app.sendCommand({ type: 'delayTrain', trainId, seconds: DELAY_SECONDS });
  await waitUntil(async () => (await fetchAlert()).state === 'updated');
  const movedLeaveAtMs = Date.parse((await fetchAlert()).leaveAt);
  expect((movedLeaveAtMs - Date.parse(leaveAt)) / 1000).toBeCloseTo(DELAY_SECONDS, -1);

  await app.openApp('/settings');
  await app.page.getByText(`Leave at ${formatClockTime(movedLeaveAtMs)}`).waitFor();

  await app.advanceClock(Math.ceil((movedLeaveAtMs - app.getNowMs()) / 1000));
  await getButton(/^Notification: .*Leave now for the \d\d:\d\d to Cais do Sodré/).click();
  await app.page.getByRole('heading', { name: 'Alameda', exact: true }).waitFor();

  expect(app.errors).toEqual([]);
});
