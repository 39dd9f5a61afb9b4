import { randomUUID } from 'node:crypto';
import { buildAlertRequest } from '../../support/alertBuilders';
import { setUpAlertCluster, type Replica } from '../../support/alertCluster';
import { formatTestTime } from '../../support/builders';

const UNKNOWN_ID = 'x'.repeat(21);
const cluster = setUpAlertCluster();
let relay: Replica;

beforeAll(async () => {
  relay = await cluster.startReplica();
});

describe('POST /alerts', () => {
  it('returns the scheduled alert without installId or pushToken', async () => {
    const request = buildAlertRequest();
    expect((await relay.postAlert(request)).json()).toEqual({
      ...request,
      state: 'scheduled',
      installId: undefined,
      pushToken: undefined,
    });
  });

  it('returns a leaveAt with an offset in UTC', async () => {
    const { id } = await relay.createAlert({ leaveAt: '2027-01-11T03:09:00-05:00' });
    expect((await relay.getAlert(id)).leaveAt).toBe('2027-01-11T08:09:00.000Z');
  });

  it.each([
    ['before', 0],
    ['after', 430],
  ])('returns 200 for a repeat %s leaveAt', async (_label, nowSeconds) => {
    const request = await relay.createAlert();
    cluster.setClock(nowSeconds);
    expect((await relay.postAlert(request)).statusCode).toBe(200);
  });

  it("refuses the id of another install's alert", async () => {
    const { id } = await relay.createAlert();
    const reply = await relay.postAlert(buildAlertRequest({ id }));
    expect([reply.statusCode, reply.json().code]).toEqual([409, 'ALERT_ID_CONFLICT']);
  });

  it('refuses a leaveAt that has passed', async () => {
    const reply = await relay.postAlert(buildAlertRequest({ leaveAt: formatTestTime(-4) }));
    expect([reply.statusCode, reply.json()]).toEqual([
      422,
      { code: 'TRAIN_UNREACHABLE', message: "This train can't be reached — pick a later one" },
    ]);
  });

  it('accepts a leaveAt that passed in transit', async () => {
    const reply = await relay.postAlert(buildAlertRequest({ leaveAt: formatTestTime(-2) }));
    expect(reply.statusCode).toBe(201);
  });

  it('refuses a token of a platform that has no gateway', async () => {
    const reply = await relay.postAlert(buildAlertRequest({ pushToken: 'fcm:token' }));
    expect([reply.statusCode, reply.json().code]).toEqual([422, 'PUSH_PLATFORM_UNSUPPORTED']);
  });

  it.each([
    ['lat', 38.7],
    ['id', 'short'],
    ['installId', 'not-a-uuid'],
    ['stationId', 'XX'],
    ['directionId', 'A-SP'],
    ['trainId', '21\u0000C'],
    ['leaveAt', 'tomorrow'],
    ['leaveAt', formatTestTime(24 * 3600 + 1)],
    ['walkSeconds', -1],
    ['walkSeconds', 7201],
    ['walkSeconds', '420'],
    ['bufferSeconds', 301],
    ['pushToken', 'token'],
    ['pushToken', 'apns:with/slash'],
    ['pushToken', undefined],
  ])('names %s when it is %j', async (field, value) => {
    const reply = await relay.postAlert({ ...buildAlertRequest(), [field]: value });
    expect([reply.statusCode, reply.json().message]).toEqual([400, expect.stringContaining(field)]);
  });

  it('names directionId when the direction ends at the station', async () => {
    const reply = await relay.postAlert(buildAlertRequest({ stationId: 'CS' }));
    expect(reply.json().message).toBe('directionId must be boardable at CS, received C-CS');
  });

  it('refuses a body above 8 KB', async () => {
    const reply = await relay.postAlert(buildAlertRequest({ trainId: 'x'.repeat(8192) }));
    expect(reply.statusCode).toBe(413);
  });
});

describe('the limit of 3 active alerts', () => {
  const installId = randomUUID();
  const createThreeAlerts = () =>
    Promise.all([1, 2, 3].map(() => relay.createAlert({ installId })));

  it('refuses a fourth', async () => {
    await createThreeAlerts();
    const reply = await relay.postAlert(buildAlertRequest({ installId }));
    expect([reply.statusCode, reply.json().code]).toEqual([409, 'ALERT_LIMIT_REACHED']);
  });

  it('does not count an alert that has ended', async () => {
    const [{ id }] = await createThreeAlerts();
    await relay.cancelAlert(id);
    expect((await relay.postAlert(buildAlertRequest({ installId }))).statusCode).toBe(201);
  });

  it('does not apply to a repeat', async () => {
    const [request] = await createThreeAlerts();
    expect((await relay.postAlert(request)).statusCode).toBe(200);
  });
});

describe('GET /alerts/:id', () => {
  it('returns 404 for an unknown id', async () => {
    expect((await relay.app.inject(`/alerts/${UNKNOWN_ID}`)).statusCode).toBe(404);
  });
});

describe('PATCH /alerts/:id', () => {
  it('cancels the alert', async () => {
    const { id } = await relay.createAlert();
    expect((await relay.cancelAlert(id)).json()).toMatchObject({ id, state: 'cancelled' });
  });

  it('can be repeated', async () => {
    const { id } = await relay.createAlert();
    await relay.cancelAlert(id);
    expect((await relay.cancelAlert(id)).json().state).toBe('cancelled');
  });

  it('returns 404 for an unknown id', async () => {
    expect((await relay.cancelAlert(UNKNOWN_ID)).statusCode).toBe(404);
  });

  it('refuses any state but cancelled', async () => {
    const { id } = await relay.createAlert();
    const reply = await relay.app.inject().patch(`/alerts/${id}`).body({ state: 'fired' });
    expect([reply.statusCode, reply.json().message]).toEqual([
      400,
      expect.stringContaining('state'),
    ]);
  });
});

describe('DELETE /alerts', () => {
  it("deletes one install's active and ended alerts, and no other", async () => {
    const { id, installId } = await relay.createAlert();
    await relay.cancelAlert(id);
    await relay.createAlert({ installId });
    const otherAlert = await relay.createAlert();
    await relay.deleteAlerts(installId);
    expect(await cluster.readRows()).toMatchObject([{ id: otherAlert.id }]);
  });

  it('returns 204 for an install with no alerts', async () => {
    expect((await relay.deleteAlerts(randomUUID())).statusCode).toBe(204);
  });

  it('names installId when it is not a UUID', async () => {
    expect((await relay.deleteAlerts('')).json().message).toContain('installId');
  });
});
