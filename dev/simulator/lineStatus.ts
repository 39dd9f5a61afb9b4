import { formatClockTime, type LineState } from '@bora/core';
import { LINE_PROFILES } from './operatorProfile';

export interface LineStatus {
  state: LineState;
  text: string;
}

const NORMAL_STATUS: LineStatus = { state: 'normal', text: ' Ok' };

const WIRE_VALUES_BY_STATE: Record<LineState, { shortState: string; messageType: string }> = {
  normal: { shortState: 'normal', messageType: '0' },
  disrupted: { shortState: 'condicionada', messageType: '1' },
  closed: { shortState: 'interrompida', messageType: '3' },
};

export function formatDefaultNotice(state: LineState, nowMs: number): string {
  switch (state) {
    case 'normal':
      return NORMAL_STATUS.text;
    case 'disrupted':
      return 'circulação com atrasos. O tempo de espera pode ser superior ao normal.';
    case 'closed':
      return ` Devido a avaria, a circulação está interrompida desde as ${formatClockTime(nowMs)}.`;
  }
}

/** A line that `statusByLineId` omits is normal. */
export function buildLineStatusBody(
  statusByLineId: Map<string, LineStatus>,
): Record<string, string> {
  const body: Record<string, string> = {};
  for (const { lineId, statusKey, messageTypeKey } of LINE_PROFILES) {
    const { state, text } = statusByLineId.get(lineId) ?? NORMAL_STATUS;
    body[statusKey] = text;
    body[`${statusKey}_curta`] = WIRE_VALUES_BY_STATE[state].shortState;
    body[messageTypeKey] = WIRE_VALUES_BY_STATE[state].messageType;
  }
  return body;
}
