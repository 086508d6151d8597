import * as v from 'valibot';
import { getPark } from '../src/catalog/parks';
import type { UserData } from '../src/domain/changeSet';
import { getTimeSortIndex } from '../src/domain/dayEntries';
import { planItemSchema } from '../src/domain/planItem';
import { reservationSchema } from '../src/domain/reservation';
import { tripSchema, type Trip } from '../src/domain/trip';
import { visitSchema } from '../src/domain/visit';

const TIMESTAMPS = { createdAt: '2027-01-05T12:00:00.000Z', updatedAt: '2027-01-05T12:00:00.000Z' };
const PARTY = {
    adultCount: 2,
    childCount: 2,
    isUsResident: true,
    entryMode: 'vehicle',
    hasPass: false,
};
const VISIT_DATES = {
    grte: '2026-09-09',
    arch: '2026-04-18',
    acad: '2025-10-08',
    olym: '2024-08-03',
    romo: '2023-07',
    grca: '2022-04-11',
    havo: '2019-12-27',
    shen: '2018-10',
    grsm: '2016',
    meve: '2012-06',
    yell: '1998',
    deva: null,
};

/** A small, realistic data set for screenshots. It assumes that the clock is at `DEFAULT_NOW`. */
export function createSampleData(): UserData {
    const yosemiteTrip = {
        ...createTrip('yose', '2027-07-17', '2027-07-21'),
        title: 'Summer in Yosemite',
        notes: 'Fill up in Mariposa. At the gate by 8:00.',
    };
    const childFields = { tripId: yosemiteTrip.id, ...TIMESTAMPS };
    const { hikes, timeZone } = getPark('yose');
    const plannedHikes = [
        { hike: hikes.find(({ difficulty }) => difficulty === 'strenuous'), startTime: '06:30' },
        { hike: hikes.find(({ difficulty }) => difficulty === 'moderate'), startTime: '19:15' },
    ];

    return {
        trips: [
            yosemiteTrip,
            createTrip('zion', '2027-10-02', '2027-10-05'),
            createTrip('brca', '2027-10-05', '2027-10-07'),
            createTrip('arch', '2027-10-07', '2027-10-10'),
            createTrip('romo', '2027-08-20', '2027-08-23'),
            createTrip('jotr', '2027-02-19', '2027-02-21'),
            createTrip('grte', '2026-09-09', '2026-09-12'),
        ],
        reservations: [
            {
                type: 'lodging',
                name: 'Curry Village cabin',
                confirmation: 'CV-7K42-9QX',
                at: { dateTime: '2027-07-17T16:00', timeZone },
            },
            {
                type: 'tour',
                name: 'Valley Floor Tour',
                confirmation: 'VFT-20931',
                at: { dateTime: '2027-07-18T14:00', timeZone },
                notes: 'Meet in front of the lodge.',
            },
        ].map((fields) =>
            v.parse(reservationSchema, {
                id: crypto.randomUUID(),
                reminderOffsetsMin: [1440, 120],
                ...childFields,
                ...fields,
            }),
        ),
        visits: Object.entries(VISIT_DATES).map(([parkId, visitedOn]) =>
            v.parse(visitSchema, { parkId, visitedOn, ...TIMESTAMPS }),
        ),
        planItems: plannedHikes.map(({ hike, startTime }) =>
            v.parse(planItemSchema, {
                id: crypto.randomUUID(),
                kind: 'hike',
                catalogId: hike?.id,
                name: hike?.name,
                dayIndex: 1,
                sortIndex: getTimeSortIndex(startTime),
                startTime,
                ...childFields,
            }),
        ),
        packingItems: [],
    };
}

function createTrip(parkId: string, startDate: string, endDate: string): Trip {
    const { name: title } = getPark(parkId);
    return v.parse(tripSchema, {
        id: crypto.randomUUID(),
        parkId,
        title,
        startDate,
        endDate,
        party: PARTY,
        ...TIMESTAMPS,
    });
}
