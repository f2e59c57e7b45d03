import { waitFor } from '@testing-library/react-native';
import { buildCourses } from '@/test/support/builders';
import { getStatusesById, startStore, waitForSearch } from '@/test/support/startStore';

const sheetEndpoint = '/courses/{id}/teetimes';

test('a re-read of the cache fills a card whose own request is still pending', async () => {
  const liveCourses = buildCourses(7);
  const lastCourseRequest = { courseId: liveCourses[6].id };
  let releaseFirstReplies;
  const { store, stubApi } = await startStore({
    courses: liveCourses,
    configureApi: ({ hold }) => (releaseFirstReplies = hold(sheetEndpoint)),
  });
  await waitFor(() => expect(stubApi.getRequests(sheetEndpoint)).toHaveLength(6));
  stubApi.data.cachedCourseIds = 'all';
  stubApi.hold(lastCourseRequest);
  const releaseReread = stubApi.hold('/teetimes');
  releaseFirstReplies();
  await waitFor(() => expect(stubApi.getRequests(lastCourseRequest)).toHaveLength(1));

  releaseReread();
  await waitForSearch(store);

  expect(Object.values(getStatusesById(store))).toEqual(Array(7).fill('available'));
});
