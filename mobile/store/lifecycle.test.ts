import { waitFor } from '@testing-library/react-native';
import { places } from '@/test/stubApi/fixtures';
import { buildOrigin } from '@/test/support/builders';
import { startStore, waitForSearch, waitForStart } from '@/test/support/startStore';
import { serializeStorage } from '@/test/support/storage';
import { chooseDeviceOrigin } from './locating';
import { filtersChanged, originChosen } from './slices/search';

test('going offline while storage loads is not overwritten by the earlier network state', async () => {
  const pendingReads = [];
  const { store, phone } = await startStore({
    configureServices: ({ storage }) => {
      storage.getItem = () => new Promise((resolve) => pendingReads.push(resolve));
    },
  });
  await waitFor(() => expect(pendingReads).not.toEqual([]));

  phone.update({ isOnline: false });
  pendingReads.forEach((resolve) => resolve(null));
  await waitForStart(store);

  expect(store.getState().device.isOnline).toBe(false);
});

test.each([
  ['at launch', 'device', () => {}],
  ['after a tap', 'manual', (store) => void store.dispatch(chooseDeviceOrigin())],
])(
  'a slow position fix %s does not replace a place chosen meanwhile',
  async (_name, source, locate) => {
    let deliverPosition;
    const { store } = await startStore({
      phone: { locationPermission: 'granted' },
      storedValues: serializeStorage({ origin: { ...buildOrigin(), source } }),
      configureServices: ({ location }) => {
        location.getPosition = () => new Promise((resolve) => (deliverPosition = resolve));
      },
    });
    await waitForStart(store);
    locate(store);
    await waitFor(() => expect(deliverPosition).toBeDefined());

    store.dispatch(originChosen(buildOrigin(places.cordoba)));
    deliverPosition(places.marbella);
    await waitForSearch(store);

    expect(store.getState().search.origin.label).toBe('Córdoba');
  },
);

test('a place in another time zone clears the maximum price', async () => {
  const { store } = await startStore();
  await waitForStart(store);
  store.dispatch(filtersChanged({ maxPrice: { amount: 50, currency: 'EUR' } }));

  store.dispatch(originChosen(buildOrigin(places.scottsdale)));

  expect(store.getState().search.filters.maxPrice).toBeNull();
});
