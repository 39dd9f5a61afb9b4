import { loadNetwork } from '@bora/core';
import fastifyCors from '@fastify/cors';
import { createRelay } from '../../relay/src/createRelay';
import { createLogger } from '../../relay/src/logger';
import { createOperatorClient } from '../../relay/src/operator/operatorClient';
import { BASEMAP_URL_PATH, createSimulatorServer } from '../server/createSimulatorServer';
import { buildOperatorConfig } from '../server/operatorRoutes';
import { createSimulation, type SimulationOptions } from '../server/simulation';
import type { HostMode } from './config';
import { LISTEN_ADDRESS_BY_HOST_MODE } from './ports';

interface BackendAddresses {
  hostMode: HostMode;
  relayPort: number;
  simulatorPort: number;
  basemapPath?: string;
}

export interface BackendOptions extends BackendAddresses {
  simulation: Omit<SimulationOptions, 'network'>;
  databaseUrl: string;
  streetDatasetPath: string;
  logLevel: 'warn' | 'error';
}

export type BackendUrls = ReturnType<typeof buildBackendUrls>;

export function buildBackendUrls({ relayPort, simulatorPort, basemapPath }: BackendAddresses) {
  const simulatorUrl = `http://localhost:${simulatorPort}`;
  return {
    relayUrl: `http://localhost:${relayPort}`,
    simulatorUrl,
    basemapUrl: basemapPath ? simulatorUrl + BASEMAP_URL_PATH : undefined,
  };
}

/** Starts the simulator, and the real relay with the simulator as its operator and push service. */
export async function startBackend(options: BackendOptions) {
  const host = LISTEN_ADDRESS_BY_HOST_MODE[options.hostMode];
  const urls = buildBackendUrls(options);
  const simulation = createSimulation({ ...options.simulation, network: loadNetwork() });
  const simulatorServer = await createSimulatorServer(simulation, options.basemapPath);

  const relay = await createRelay({
    databaseUrl: options.databaseUrl,
    streetDatasetPath: options.streetDatasetPath,
    logger: createLogger().child({}, { level: options.logLevel }),
    getNowMs: simulation.getNowMs,
    operatorClient: createOperatorClient(buildOperatorConfig(urls.simulatorUrl)),
    pushGateways: { apns: simulation.pushGateway, fcm: simulation.pushGateway },
  });
  await relay.register(fastifyCors, {
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['Server-Time', 'ETag', 'Uncompressed-Length'],
  });

  await simulatorServer.listen({ host, port: options.simulatorPort });
  await relay.listen({ host, port: options.relayPort });

  async function stop(): Promise<void> {
    await relay.close();
    await simulatorServer.close();
  }
  return { ...urls, simulation, feed: relay.feed, stop };
}
