import * as fc from 'fast-check';
import {
  buildCourseLink,
  buildTeeTimePath,
  courseParamsSchema,
  teeTimeParamsSchema,
} from './routes';

test('a course link escapes the id', () => {
  expect(buildCourseLink('osm:way/12')).toBe('teeward://course/osm%3Away%2F12');
});

test('the path of any slot parses back to that slot', () => {
  const slotArbitrary = fc.record({
    courseId: fc.string({ minLength: 1, unit: 'grapheme' }),
    startsAt: fc.constantFrom('2027-01-14T08:10:00+01:00', '2027-01-14T08:10:00-07:00'),
    holes: fc.constantFrom(9, 18),
    sideName: fc.option(fc.string({ minLength: 1 })),
  });
  fc.assert(
    fc.property(slotArbitrary, fc.integer({ min: 1, max: 4 }), (slot, players) => {
      const { searchParams } = new URL(buildTeeTimePath(slot, players), 'https://app.example');

      const params = teeTimeParamsSchema.parse(Object.fromEntries(searchParams));

      expect(params).toEqual({ ...slot, players });
    }),
  );
});

test('an impossible date in a course link is ignored', () => {
  expect(courseParamsSchema.parse({ id: 'a', date: '2027-02-30' })).toEqual({
    id: 'a',
    date: null,
  });
});
