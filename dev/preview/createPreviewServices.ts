import { createFakeServices } from '../fakes/createFakeServices';
import { defaultPhoneState, type PhoneState } from '../fakes/phoneState';
import type { PreviewOptions } from './previewWindow';
import { parsePhoneState } from './urlParameters';

const phoneChangesKey = 'preview:phoneChanges';

/** For a person: the real clock, with the browser's language and time zone. */
function getDefaultOptions(): PreviewOptions {
  const { timeZone, hour12 } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    apiUrl: `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    phone: { nowMs: null, timeZone, uses24HourClock: !hour12, languageTags: [navigator.language] },
  };
}

export function createPreviewServices(): ReturnType<typeof createFakeServices> {
  const options = window.previewOptions ?? getDefaultOptions();
  const urlState = parsePhoneState(location.search);
  const initialState: PhoneState = { ...defaultPhoneState, ...options.phone, ...urlState };
  const savedChanges = JSON.parse(localStorage.getItem(phoneChangesKey) ?? '{}');

  const { services, phone } = createFakeServices({
    apiUrl: options.apiUrl,
    state: { ...initialState, ...savedChanges, ...urlState },
    createId: () => crypto.randomUUID(),
    storage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    onHandOff: (entry) => console.info('A phone would open:', entry),
  });

  // A reload restarts the app but not the phone, so a granted permission stays granted.
  phone.subscribe(() => {
    const changes = Object.entries(phone.getState()).filter(
      ([name, value]) => value !== initialState[name as keyof PhoneState],
    );
    localStorage.setItem(phoneChangesKey, JSON.stringify(Object.fromEntries(changes)));
  });
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) phone.resume();
  });

  return { services, phone };
}
