import { registerRootComponent } from 'expo';
import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';
import { loadSampleCollection } from './sample/loadSampleCollection';
import { applySimulatedFaults } from './simulatedFaults';

/** The entry point of the browser preview. `/?sample` opens an in-memory sample collection. */
async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const isSample = parameters.has('sample');
  const services = await createPreviewServices({ isPersistent: !isSample });
  if (isSample) {
    await loadSampleCollection(services);
  }
  await applySimulatedFaults(services, parameters);
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
