import type { Network } from './networkTypes';
import bundledNetwork from './network.json';

/** The bundled network. `npm run build:network` has validated it, so start-up does not. */
export function loadNetwork(): Network {
  return bundledNetwork as unknown as Network;
}
