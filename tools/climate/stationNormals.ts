import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Coordinates } from '@lapel/domain/core/primitives';

import { getPercentile } from '../benchmark/support/timing';

export interface MonthNormal {
    highC: number;
    lowC: number;
}

export interface Station extends Coordinates {
    /** January first. */
    months: MonthNormal[];
}

const STATION_LIST_NAME = 'stations_list_CLIMAT_data.txt';
const REPORT_NAME_PATTERN = /^CLIMAT_RAW_\d{6}\.txt$/;
/** Each temperature is in tenths of a degree, after a column that is 1 where it is negative. */
const REPORT_COLUMNS = { month: 1, stationId: 2, high: 13, low: 15 };
const MIN_YEAR_COUNT = 5;

function readRows(path: string): string[][] {
    const [, ...lines] = readFileSync(path, 'latin1').split('\n');
    return lines.map((line) => line.split(';').map((cell) => cell.trim()));
}

function parseTempC(row: readonly string[], column: number): number {
    return ((row[column - 1] === '1' ? -1 : 1) * parseInt(row[column] ?? '', 10)) / 10;
}

/** Indexes the monthly reports by "{station id} {month}". */
function readReports(dataDirectory: string): Map<string, MonthNormal[]> {
    const reports = new Map<string, MonthNormal[]>();
    const names = readdirSync(dataDirectory).filter((name) => REPORT_NAME_PATTERN.test(name));
    for (const name of names) {
        for (const row of readRows(join(dataDirectory, name))) {
            const key = `${row[REPORT_COLUMNS.stationId]} ${Number(row[REPORT_COLUMNS.month])}`;
            const highC = parseTempC(row, REPORT_COLUMNS.high);
            const lowC = parseTempC(row, REPORT_COLUMNS.low);
            if (highC > lowC) {
                reports.set(key, [...(reports.get(key) ?? []), { highC, lowC }]);
            }
        }
    }
    return reports;
}

/** Reads the stations that reported every month in enough years. A median ignores coding errors. */
export function readStations(dataDirectory: string): Station[] {
    const reports = readReports(dataDirectory);
    return readRows(join(dataDirectory, STATION_LIST_NAME)).flatMap(
        ([id, , lat = '', lon = '']) => {
            const reportsByMonth = Array.from(
                { length: 12 },
                (_, index) => reports.get(`${id} ${index + 1}`) ?? [],
            );
            const coordinates = { lat: parseFloat(lat), lon: parseFloat(lon) };
            const isUsable =
                Number.isFinite(coordinates.lat + coordinates.lon) &&
                reportsByMonth.every(({ length }) => length >= MIN_YEAR_COUNT);
            const months = reportsByMonth.map((monthReports) => ({
                highC: getPercentile(
                    monthReports.map(({ highC }) => highC),
                    0.5,
                ),
                lowC: getPercentile(
                    monthReports.map(({ lowC }) => lowC),
                    0.5,
                ),
            }));
            return isUsable ? { ...coordinates, months } : [];
        },
    );
}

/** The 15th of the month, in a year that is no leap year. */
export function getMidMonthDate(monthIndex: number): string {
    return `2027-${String(monthIndex + 1).padStart(2, '0')}-15`;
}
