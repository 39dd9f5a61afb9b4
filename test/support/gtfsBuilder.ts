import { strToU8 } from 'fflate';
import type { GtfsFiles } from '../../scripts/build-network/gtfsTable';

export interface TripFixture {
  serviceId: string;
  stopIds: string[];
  /** `hh:mm` at the first stop; each later stop is 2 min after the previous one. */
  startTime: string;
}

const EASTBOUND_STOP_IDS = ['W', 'M1', 'E'];

export function buildTrip(overrides: Partial<TripFixture> = {}): TripFixture {
  return { serviceId: 'daily', stopIds: EASTBOUND_STOP_IDS, startTime: '06:30', ...overrides };
}

function formatStopTime(startTime: string, stopIndex: number): string {
  const [hours, minutes] = startTime.split(':').map(Number);
  const totalMinutes = hours * 60 + minutes + stopIndex * 2;
  return `${Math.floor(totalMinutes / 60)}:${String(totalMinutes % 60).padStart(2, '0')}:00`;
}

/** One line W–M–E with a daily 06:30 trip each way, plus `extraTrips`. */
export function buildGtfsTables(extraTrips: TripFixture[] = []): Record<string, string> {
  const trips = [
    buildTrip(),
    buildTrip({ stopIds: EASTBOUND_STOP_IDS.toReversed() }),
    ...extraTrips,
  ];
  const rowsByFileName = {
    'routes.txt': ['route_id,route_short_name,route_long_name', 'A,Az,Azul'],
    'stops.txt': [
      'stop_id,stop_name,stop_lat,stop_lon,parent_station',
      'W,Oeste,38.7,-9.2,',
      'M,Praça,38.7,-9.15,',
      'M1,Praça,38.7,-9.15,M',
      'E,Este,38.7,-9.1,',
    ],
    'calendar.txt': [
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
      'daily,1,1,1,1,1,1,1,20260921,20261231',
      'weekend,0,0,0,0,0,1,1,20260921,20261231',
      'summer,1,1,1,1,1,1,1,20260601,20260920',
      'festival,1,1,1,1,1,1,1,20261230,20261231',
    ],
    'trips.txt': [
      'route_id,service_id,trip_id',
      ...trips.map(({ serviceId }, tripIndex) => `A,${serviceId},T${tripIndex}`),
    ],
    'stop_times.txt': [
      'trip_id,arrival_time,stop_id,stop_sequence',
      ...trips.flatMap(({ stopIds, startTime }, tripIndex) =>
        stopIds.map(
          (id, index) => `T${tripIndex},${formatStopTime(startTime, index)},${id},${index}`,
        ),
      ),
    ],
  };
  return Object.fromEntries(
    Object.entries(rowsByFileName).map(([fileName, rows]) => [fileName, rows.join('\n')]),
  );
}

export function encodeGtfsTables(tables: Record<string, string>): GtfsFiles {
  return Object.fromEntries(
    Object.entries(tables).map(([fileName, text]) => [fileName, strToU8(text)]),
  );
}
