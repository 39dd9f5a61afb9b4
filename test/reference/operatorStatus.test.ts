import { getStation, loadNetwork, normalizeText } from '@bora/core';
import { OPERATOR_CODES } from '../../relay/src/operator/operatorCodes';
import { parseLineStatus } from '../../relay/src/operator/parseLineStatus';
import { buildLineStatusReply } from '../support/operatorBuilders';
import { readOperatorFile } from '../support/operatorRecordings';
import { describeReference } from '../support/referenceData';

const network = loadNetwork();
const context = { network, codes: OPERATOR_CODES, nowMs: Date.parse('2027-01-11T22:00:00Z') };

function parseRecordedNotices() {
  const notices: { text: string }[] = readOperatorFile('notices');
  return notices.map(({ text }) =>
    parseLineStatus(buildLineStatusReply({ azul: text, azul_curta: 'interrompida' }), context),
  );
}

describeReference("the operator's recorded status and codes", () => {
  it('reads the recorded status as four normal lines with no notice', () => {
    const { lines } = parseLineStatus(readOperatorFile('estadoLinha_todos_normal'), context);

    expect(lines).toMatchObject(Array(4).fill({ state: 'normal', noticeIds: [] }));
  });

  it('finds the start time of the three notices that name one', () => {
    const startTimes = parseRecordedNotices().map(({ notices }) =>
      notices[0].startsAt.slice(11, 16),
    );

    expect(startTimes.filter((time) => time !== '22:00')).toEqual(['17:05', '20:55', '07:50']);
  });

  it('keeps the line open only for the notice that names a section', () => {
    const statuses = parseRecordedNotices().filter(({ lines }) => lines[0].state === 'disrupted');

    expect(statuses).toMatchObject([
      { notices: [{ body: expect.stringContaining('Martim Moniz') }] },
    ]);
  });

  it('maps every destination code to the station that the operator names', () => {
    for (const { id_destino, nome_destino } of readOperatorFile('infoDestinos_todos').resposta) {
      const stationId = OPERATOR_CODES.stationIdByDestinationCode.get(Number(id_destino))!;

      expect(normalizeText(getStation(network, stationId).name)).toBe(normalizeText(nome_destino));
    }
  });
});
