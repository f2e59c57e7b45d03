import { exitWithError } from '../../scripts/runScript';
import { exportPreview } from './exportPreview';

export async function setup(): Promise<void> {
  await exportPreview().catch(exitWithError);
}
