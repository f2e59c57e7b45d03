import { waitFor } from '@testing-library/react-native';
import { courses } from '@/test/stubApi/fixtures';
import { buildFavorite } from '@/test/support/builders';
import { startStore, waitForSearch, waitForStart } from '@/test/support/startStore';
import { readStoredValue, serializeStorage } from '@/test/support/storage';
import { addFavorite } from '../favoriteActions';
import { defaultSettings, settingsChanged } from '../slices/settings';

const oldFavorite = buildFavorite(courses.golfSur);
const newFavorite = buildFavorite(courses.nineHole);
const oldSettings = { ...defaultSettings, units: 'mi' };
const storedValues = serializeStorage({ favorites: [oldFavorite], settings: oldSettings });

function addNewFavorite({ store }) {
  store.dispatch(addFavorite(courses.nineHole));
}

function listNoticeKeys({ store }): string[] {
  return store.getState().notices.map((notice) => notice.messageKey);
}

function listBackups(app): string[] {
  const keys = Object.keys(app.storedValues).filter((key) => key.includes('.corrupt.'));
  return keys.map((key) => app.storedValues[key]);
}

async function expectStored(app, name: string, expectedValue: unknown) {
  await waitFor(() => expect(readStoredValue(app.storedValues, name)).toEqual(expectedValue));
}

/** Makes each call of one storage method reject until `restore` is called. */
async function startWithFailing(method: 'getItem' | 'setItem', initialValues = storedValues) {
  let spy;
  const app = await startStore({
    storedValues: initialValues,
    configureServices: ({ storage }) => {
      spy = jest.spyOn(storage, method).mockRejectedValue(new Error(`${method} failed.`));
    },
  });
  await waitForStart(app.store);
  return { ...app, restore: () => spy.mockRestore() };
}

describe('a write before storage has loaded', () => {
  async function startWithSlowStorage() {
    let finishLoading;
    const loading = new Promise((resolve) => (finishLoading = resolve));
    const app = await startStore({
      storedValues,
      configureServices: ({ storage }) => {
        const { getItem } = storage;
        storage.getItem = (key) => loading.then(() => getItem(key));
      },
    });
    return { ...app, finishLoading };
  }

  test('keeps both the new and the stored favourite', async () => {
    const app = await startWithSlowStorage();

    addNewFavorite(app);
    app.finishLoading();

    await expectStored(app, 'favorites', [oldFavorite, newFavorite]);
  });

  test('keeps both the new and the stored setting', async () => {
    const app = await startWithSlowStorage();

    app.store.dispatch(settingsChanged({ theme: 'light' }));
    app.finishLoading();

    await expectStored(app, 'settings', { ...oldSettings, theme: 'light' });
  });
});

describe('unreadable storage', () => {
  test('is reported, and the app starts', async () => {
    const app = await startWithFailing('getItem');

    expect(listNoticeKeys(app)).toEqual(['notices.storageFailed']);
  });

  test('is not overwritten, and is merged once it can be read', async () => {
    const app = await startWithFailing('getItem');
    addNewFavorite(app);
    await waitFor(() => expect(app.store.getState().favorites).toEqual([newFavorite]));

    app.restore();
    app.phone.resume();

    await expectStored(app, 'favorites', [oldFavorite, newFavorite]);
  });
});

describe('full storage', () => {
  test('is reported, and the change is stored once a write succeeds', async () => {
    const app = await startWithFailing('setItem');
    addNewFavorite(app);
    await waitFor(() => expect(listNoticeKeys(app)).toEqual(['notices.storageFailed']));

    app.restore();
    app.phone.resume();

    await expectStored(app, 'favorites', [newFavorite, oldFavorite]);
  });

  test('does not stop a search', async () => {
    const { store } = await startWithFailing('setItem');

    await waitForSearch(store);

    expect(store.getState().results.search.courses).toContainEqual(courses.golfSur);
  });

  test('evicts the saved results to store a favourite', async () => {
    const app = await startStore({ storedValues });
    await waitFor(() => expect(readStoredValue(app.storedValues, 'savedResults')).toBeTruthy());
    const capacity = JSON.stringify(app.storedValues).length;
    const { setItem } = app.services.storage;
    app.services.storage.setItem = async (key, text) => {
      const size = JSON.stringify({ ...app.storedValues, [key]: text }).length;
      if (size > capacity) throw new Error(`size ${size} exceeds capacity ${capacity}.`);
      await setItem(key, text);
    };

    addNewFavorite(app);

    await expectStored(app, 'favorites', [newFavorite, oldFavorite]);
    expect(listNoticeKeys(app)).toEqual([]);
  });
});

describe('corrupt storage', () => {
  test.each([
    ['truncated JSON', '{"version":1,"val'],
    ['an unknown version', '{"version":2,"value":[]}'],
    ['a value of the wrong shape', '{"version":1,"value":7}'],
  ])('with %s is reported and backed up, and other keys load', async (_name, text) => {
    const app = await startStore({ storedValues: { ...storedValues, 'teeward.alerts': text } });

    await waitForStart(app.store);

    expect(listNoticeKeys(app)).toEqual(['notices.storageCorrupt']);
    expect(listBackups(app)).toEqual([text]);
    expect(app.store.getState()).toMatchObject({ favorites: [oldFavorite], settings: oldSettings });
  });

  test('with one invalid favourite keeps the others', async () => {
    const favorites = [{ courseId: 7 }, oldFavorite];
    const app = await startStore({ storedValues: serializeStorage({ favorites }) });

    await waitForStart(app.store);

    expect(app.store.getState().favorites).toEqual([oldFavorite]);
  });

  test('is not overwritten until its backup has been written', async () => {
    const app = await startWithFailing('setItem', { 'teeward.favorites': '[' });

    app.restore();
    addNewFavorite(app);

    await expectStored(app, 'favorites', [newFavorite]);
    expect(listBackups(app)).toEqual(['[']);
  });
});

test('a favourite whose copy of the course is invalid is kept without the copy', async () => {
  const favorites = [{ ...oldFavorite, course: { id: 1 } }];
  const { store } = await startStore({
    storedValues: serializeStorage({ favorites }),
    phone: { isOnline: false },
  });

  await waitForStart(store);

  expect(store.getState().favorites).toEqual([{ ...oldFavorite, course: undefined }]);
});
