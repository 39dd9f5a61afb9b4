import { DAY_MS, getDayType, getServiceDayStartMs } from '../time';
import type { DaySchedule, HeadwayBand, Network, PlatformSchedule } from './networkTypes';

export interface ServiceWindow {
  firstTrainMs: number;
  lastTrainMs: number;
}

type ServiceHours = Pick<PlatformSchedule, 'firstTrainSeconds' | 'lastTrainSeconds'>;

interface ServiceDay<Schedule> {
  startMs: number;
  schedule: Schedule;
}

/** The earliest service day whose last train is at or after `atMs`. */
function findServiceDay<Schedule extends ServiceHours>(
  network: Network,
  atMs: number,
  selectSchedule: (daySchedule: DaySchedule) => Schedule,
): ServiceDay<Schedule> {
  if (!Number.isFinite(atMs)) throw new Error(`atMs must be finite, received ${atMs}`);

  // The previous day's trains run past midnight.
  for (let epochDay = Math.floor(atMs / DAY_MS) - 1; ; epochDay += 1) {
    const startMs = getServiceDayStartMs(epochDay);
    const schedule = selectSchedule(network.schedules[getDayType(epochDay, network.holidays)]);
    if (startMs + schedule.lastTrainSeconds * 1000 < atMs) continue;
    return { startMs, schedule };
  }
}

function findPlatformServiceDay(
  network: Network,
  stationId: string,
  directionId: string,
  atMs: number,
): ServiceDay<PlatformSchedule> {
  return findServiceDay(network, atMs, (daySchedule) => {
    const schedule = daySchedule[directionId]?.[stationId];
    if (!schedule) {
      throw new Error(`directionId "${directionId}" is not boardable at stationId "${stationId}"`);
    }
    return schedule;
  });
}

function convertToServiceWindow({ startMs, schedule }: ServiceDay<ServiceHours>): ServiceWindow {
  return {
    firstTrainMs: startMs + schedule.firstTrainSeconds * 1000,
    lastTrainMs: startMs + schedule.lastTrainSeconds * 1000,
  };
}

function calculateNetworkHours(daySchedule: DaySchedule): ServiceHours {
  const schedules = Object.values(daySchedule).flatMap((byStationId) => Object.values(byStationId));
  return {
    firstTrainSeconds: Math.min(...schedules.map((schedule) => schedule.firstTrainSeconds)),
    lastTrainSeconds: Math.max(...schedules.map((schedule) => schedule.lastTrainSeconds)),
  };
}

const networkHoursCache = new WeakMap<DaySchedule, ServiceHours>();

function getNetworkHours(daySchedule: DaySchedule): ServiceHours {
  const hours = networkHoursCache.get(daySchedule) ?? calculateNetworkHours(daySchedule);
  networkHoursCache.set(daySchedule, hours);
  return hours;
}

/** The index of the band that contains `seconds`; -1 before the first train. */
function findBandIndex(bands: HeadwayBand[], seconds: number): number {
  return bands.findLastIndex((band) => band[0] <= seconds);
}

/** One platform's service day in progress at `nowMs`, else its next one. */
export function getServiceWindow(
  network: Network,
  stationId: string,
  directionId: string,
  nowMs: number,
): ServiceWindow {
  return convertToServiceWindow(findPlatformServiceDay(network, stationId, directionId, nowMs));
}

/** Like `getServiceWindow`, over all platforms: the metro is closed while nowMs < firstTrainMs. */
export function getNetworkServiceWindow(network: Network, nowMs: number): ServiceWindow {
  return convertToServiceWindow(findServiceDay(network, nowMs, getNetworkHours));
}

/** The scheduled interval between trains that reach the terminus; null outside service hours. */
export function getHeadwaySeconds(
  network: Network,
  stationId: string,
  directionId: string,
  atMs: number,
): number | null {
  const { startMs, schedule } = findPlatformServiceDay(network, stationId, directionId, atMs);
  const bandIndex = findBandIndex(schedule.headwayBands, (atMs - startMs) / 1000);
  return schedule.headwayBands[bandIndex]?.[1] ?? null;
}

/** The first scheduled train at or after `earliestMs`; after the last train, the next day's first. */
export function estimateNextDepartureMs(
  network: Network,
  stationId: string,
  directionId: string,
  earliestMs: number,
): number {
  const { startMs, schedule } = findPlatformServiceDay(network, stationId, directionId, earliestMs);
  const earliestSeconds = (earliestMs - startMs) / 1000;
  const bandIndex = findBandIndex(schedule.headwayBands, earliestSeconds);
  const band = schedule.headwayBands[bandIndex];
  if (!band) return startMs + schedule.firstTrainSeconds * 1000;

  const [bandStartSeconds, headwaySeconds] = band;
  const bandEndSeconds = schedule.headwayBands[bandIndex + 1]?.[0] ?? schedule.lastTrainSeconds;
  const headwayCount = Math.ceil((earliestSeconds - bandStartSeconds) / headwaySeconds);
  const departureSeconds = bandStartSeconds + headwayCount * headwaySeconds;
  return startMs + Math.min(departureSeconds, bandEndSeconds) * 1000;
}
