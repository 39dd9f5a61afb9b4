import { getClockOffsetMs, recordServerTime, setClockOffsetMs } from '@/services/relay/serverClock';

describe('recordServerTime', () => {
  beforeEach(() => setClockOffsetMs(0));

  it('corrects a device clock that is 240 s fast', () => {
    recordServerTime(1_000_050, 1_240_000, 1_240_100);
    expect(getClockOffsetMs()).toBe(-239_950);
  });

  it('corrects a device clock that is 240 s slow', () => {
    recordServerTime(1_240_050, 1_000_000, 1_000_100);
    expect(getClockOffsetMs()).toBe(239_950);
  });

  it('leaves a correct clock alone when a reply takes 7 s', () => {
    recordServerTime(1_000_050, 1_000_000, 1_007_000);
    expect(getClockOffsetMs()).toBe(0);
  });
});
