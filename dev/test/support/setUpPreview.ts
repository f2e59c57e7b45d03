import { afterAll, beforeAll } from 'vitest';
import { startPreview, type Preview } from '../../browser/startPreview';

/** Starts the preview for the current test file, and returns a function that gives it. */
export function setUpPreview(): () => Preview {
  let preview: Preview;
  beforeAll(async () => {
    preview = await startPreview();
  });
  afterAll(() => preview.stop());
  return () => preview;
}
