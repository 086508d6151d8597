import { buildProjectParks, createProject } from '../../generator/testing/fixtures';
import { mapParkProse } from './parkProse';

test('replaces nested prose and keeps proper names', () => {
    const parks = buildProjectParks(createProject());

    const [mappedPark] = parks.map((park) => mapParkProse(park, (textId) => textId));

    expect(mappedPark).toMatchObject({
        name: 'Example Mesa',
        summary: 'exme.summary',
        hikes: [{ name: 'Rim Trail', summary: 'exme.hikes.exme-rim-trail.summary' }],
        emptySections: { drives: 'exme.emptySections.drives' },
        reservation: { details: 'exme.reservation.details' },
    });
});

test('adds no optional field that the park lacks', () => {
    const parks = buildProjectParks(createProject());

    expect(parks.map((park) => mapParkProse(park, (_textId, text) => text))).toStrictEqual(parks);
});
