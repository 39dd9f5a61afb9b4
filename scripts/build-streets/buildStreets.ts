import { writeFileAtomically } from '../writeFileAtomically';
import { compileDataset, compressDataset } from './compile/compileDataset';
import { readExtract, type ExtractOptions } from './osm/readExtract';

const BYTES_PER_MEGABYTE = 1_000_000;

export async function buildStreets(
  options: ExtractOptions & { outputPath: string },
): Promise<void> {
  const { outputPath, reportProgress } = options;
  const source = await readExtract(options);

  reportProgress('Compiling the graph and the address index');
  const dataset = compileDataset(source);
  const bytes = compressDataset(dataset);
  writeFileAtomically(outputPath, bytes);

  const summary = [
    `${(bytes.length / BYTES_PER_MEGABYTE).toFixed(2)} MB`,
    `${dataset.graph.nodes.xs.length} junctions`,
    `${dataset.graph.stepFlags.length} edges`,
    `${dataset.entrances.length} metro entrances`,
    `${dataset.features.names.length} streets and places`,
    `${dataset.addresses.numbers.length} addresses`,
    `${dataset.localities.length} localities`,
  ];
  reportProgress(`Wrote ${outputPath}: ${summary.join(', ')}`);
}
