import { normalizeText, type Line, type LineState, type Network, type Notice } from '@bora/core';
import { z } from 'zod';
import { createEnvelopeError, isServiceClosed, parseEnvelope } from './envelope';
import { createNotice } from './notice';
import type { OperatorCodes } from './operatorCodes';

const CLOSED_SHORT_STATES = ['encerrada', 'interrompida'];
/** "Closed" with no cause is the night closure, which alerts recognize by its having no notice. */
const NO_NOTICE_PATTERN = /^(ok|(\w+ )?encerrad[ao])?$/;

const statusFieldsSchema = z.record(z.string(), z.string().trim().optional().catch(undefined));

export interface LineStatus {
  lines: Line[];
  notices: Notice[];
  /** Why each line that is missing from `lines` was skipped. */
  skipReasons: string[];
}

export interface LineStatusContext {
  network: Network;
  codes: OperatorCodes;
  nowMs: number;
}

function parseLineState(shortState: string, text: string): LineState {
  const state = normalizeText(shortState);
  if (state === 'normal') return 'normal';
  const isSectionOnly = normalizeText(text).includes('entre as estacoes');
  return CLOSED_SHORT_STATES.includes(state) && !isSectionOnly ? 'closed' : 'disrupted';
}

function buildLine({ id, name, colour }: Line, state: LineState, notices: Notice[]): Line {
  return { id, name, colour, state, noticeIds: notices.map((notice) => notice.id) };
}

/** Parses the reply of `/estadoLinha`. Throws `OperatorError` when it is unusable as a whole. */
export function parseLineStatus(body: unknown, context: LineStatusContext): LineStatus {
  const { network, codes, nowMs } = context;
  const envelope = parseEnvelope(body);
  const status: LineStatus = { lines: [], notices: [], skipReasons: [] };
  if (isServiceClosed(envelope)) {
    return { ...status, lines: network.lines.map((line) => buildLine(line, 'closed', [])) };
  }

  const { data: fields } = statusFieldsSchema.safeParse(envelope.resposta);
  if (envelope.codigo !== 200 || !fields) throw createEnvelopeError(envelope);

  for (const line of network.lines) {
    const statusKey = codes.statusKeyByLineId.get(line.id) ?? line.id;
    const { [statusKey]: text = '', [`${statusKey}_curta`]: shortState } = fields;
    if (shortState === undefined) {
      status.skipReasons.push(`invalid ${statusKey}_curta`);
      continue;
    }
    const state = parseLineState(shortState, text);
    const hasNotice = !NO_NOTICE_PATTERN.test(normalizeText(text));
    const notices = hasNotice ? [createNotice(line.id, state, text, nowMs)] : [];
    status.lines.push(buildLine(line, state, notices));
    status.notices.push(...notices);
  }

  if (status.lines.length === 0) throw createEnvelopeError(envelope);
  return status;
}
