import { exportPreview } from '../../browser/exportPreview';
import { exitWithError } from '../../scripts/runScript';

export async function setup(): Promise<void> {
  await exportPreview().catch(exitWithError);
}
