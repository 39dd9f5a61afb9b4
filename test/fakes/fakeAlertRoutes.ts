import { alertRequestSchema, isAlertActive, leaveAlertSchema } from '@bora/core';
import type { LeaveAlert } from '@bora/core';
import type { createFakeRelay, FakeReply, FakeRequest } from './fakeRelay';

export type AlertRow = LeaveAlert & { installId: string; pushToken?: string };

/** Adds the four alert calls to the fake relay. Tests read and edit `rows`. */
export function addFakeAlertRoutes(relay: ReturnType<typeof createFakeRelay>) {
  const findRow = ({ path }: FakeRequest) => table.rows.find(({ id }) => path.endsWith(`/${id}`));
  const buildReply = (row: AlertRow | undefined): FakeReply =>
    row
      ? { body: leaveAlertSchema.parse(row) }
      : { status: 404, body: { code: 'NOT_FOUND', message: 'id matches no alert' } };

  const table = {
    rows: [] as AlertRow[],
    insertRow({ body }: FakeRequest): FakeReply {
      const row: AlertRow = { ...alertRequestSchema.parse(body), state: 'scheduled' };
      table.rows.push(row);
      return { ...buildReply(row), status: 201 };
    },
  };

  relay.on('POST /alerts', table.insertRow);
  relay.on('GET /alerts', (request) => buildReply(findRow(request)));
  relay.on('PATCH /alerts', (request) => {
    const row = findRow(request);
    if (row && isAlertActive(row)) Object.assign(row, { ...request.body, walkSeconds: null });
    return buildReply(row);
  });
  relay.on('DELETE /alerts', ({ params }) => {
    table.rows = table.rows.filter(({ installId }) => installId !== params?.installId);
    return { status: 204 };
  });
  return table;
}
