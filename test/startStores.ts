import { startApp } from '@/state/startApp';
import { createStores } from '@/state/stores';

/** Starts the real stores on `services`. Calling it again with the same services is a restart. */
export async function startStores(services) {
  const stores = createStores(services);
  await startApp(stores);
  return stores;
}
