import os from 'node:os';
import { SAMPLE_ADDRESSES } from '../streets/sampleDataset';
import type { BackendUrls } from './backend';
import type { HostMode } from './config';
import { SAMPLE_DATASET_PATH } from './streetDataset';

interface StackSummary extends BackendUrls {
  appUrl: string;
  hostMode: HostMode;
  streetDatasetPath: string;
}

function formatPhoneUrls({ appUrl, hostMode }: StackSummary): string {
  if (hostMode === 'localhost') return 'off (DEV_HOST=localhost)';
  const urls = Object.values(os.networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => appUrl.replace('localhost', address));
  return urls.join(' or ') || 'no network';
}

function formatStreetsNote(streetDatasetPath: string): string[] {
  if (streetDatasetPath !== SAMPLE_DATASET_PATH) return [`Streets: ${streetDatasetPath}`];
  return [
    'Streets: a generated sample. Addresses to try:',
    ...SAMPLE_ADDRESSES.map((address) => `  ${address}`),
    'For real streets: npm run build:streets -- <extract.osm.pbf> (see docs/street-data.md)',
  ];
}

export function formatStackSummary(summary: StackSummary): string {
  return [
    '',
    'Bora is running. Ctrl-C stops it.',
    '',
    `  App in a browser    ${summary.appUrl}`,
    `  App on a phone      ${formatPhoneUrls(summary)} (see docs/running-on-a-phone.md)`,
    `  Simulator controls  ${summary.simulatorUrl}`,
    `  Relay               ${summary.relayUrl}/health`,
    '',
    ...formatStreetsNote(summary.streetDatasetPath),
    '',
  ].join('\n');
}
