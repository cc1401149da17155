import { openDatabase } from '../src/database/openDatabase';
import type { PreviewServices } from './createPreviewServices';
import { failDatabaseWrites } from './services/sqlJsConnection';

/** Applies `?camera=denied`, `?disk=full` and `?database=unavailable`. */
export async function applySimulatedFaults(
  services: PreviewServices,
  parameters: URLSearchParams,
): Promise<void> {
  if (parameters.get('camera') === 'denied') {
    services.photoPicker.requestCameraAccess = async () => false;
  }
  if (parameters.get('disk') === 'full') {
    const { connection } = await openDatabase(services);
    services.openSqliteConnection = async () => failDatabaseWrites(connection);
    services.files.availableBytes = 0;
  }
  if (parameters.get('database') === 'unavailable') {
    services.openSqliteConnection = () => Promise.reject(new Error('unable to open database file'));
  }
}
