import { loadNetwork } from '@bora/core';

export const network = loadNetwork();
