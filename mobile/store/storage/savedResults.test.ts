import { waitFor } from '@testing-library/react-native';
import { buildCourses } from '@/test/support/builders';
import { startStore } from '@/test/support/startStore';
import { readStoredValue } from '@/test/support/storage';

const androidMaxValueBytes = 2_000_000;

test("the largest search is saved within Android's limit, nearest courses first", async () => {
  const courses = buildCourses(100);
  const slots = Array.from({ length: 120 }, (_, index) => [
    new Date((420 + index * 5) * 60_000).toISOString().slice(11, 16),
    61.5,
    4,
  ]);
  const { storedValues } = await startStore({
    courses,
    configureApi: ({ data }) => {
      data.cachedCourseIds = 'all';
      data.slotsByCourseId = Object.fromEntries(courses.map(({ id }) => [id, slots]));
    },
  });

  await waitFor(() => expect(storedValues['teeward.savedResults']).toBeDefined());

  const { search, sheets } = readStoredValue(storedValues, 'savedResults');
  const byteCount = Buffer.byteLength(storedValues['teeward.savedResults']);
  expect(byteCount).toBeLessThan(androidMaxValueBytes);
  expect(search.courses).toHaveLength(100);
  expect(sheets[0].courseId).toBe('course-1');
});

test.each(['{"version":1,"val', '{"version":1,"value":{"search":7}}'])(
  'saved results of %s count as absent',
  async (text) => {
    const storedValues = { 'teeward.savedResults': text };

    const { store } = await startStore({ storedValues, phone: { isOnline: false } });

    await waitFor(() =>
      expect(store.getState().results).toMatchObject({ status: 'failed', search: null }),
    );
  },
);
