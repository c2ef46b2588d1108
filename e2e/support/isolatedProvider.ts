import { createProvider } from './api';

/**
 * A provider whom no open request of another test reaches, so that no notification toast covers a control.
 * `request` holds the values that address a request to them.
 */
export async function createIsolatedProvider() {
  const provider = await createProvider(undefined, { areaIds: ['nablus-beit-furik'] });
  return { provider, request: { mode: 'direct', targetProviderId: provider.id } };
}
