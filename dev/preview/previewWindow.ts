import type { FakePhone } from '../fakes/createFakeServices';
import type { PhoneState } from '../fakes/phoneState';

export interface PreviewOptions {
  apiUrl: string;
  phone: Partial<PhoneState>;
}

declare global {
  interface Window {
    /** Set by Playwright before the bundle runs. */
    previewOptions?: PreviewOptions;
    /** Set by the preview, for Playwright and the browser's console. */
    phone: FakePhone;
  }
}
