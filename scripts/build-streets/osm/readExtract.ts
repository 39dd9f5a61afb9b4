import { isInBoundingBox, type BoundingBox } from '../boundingBox';
import type { StreetSource } from '../streetSource';
import type { OsmElement } from './osmElement';
import { readPbfBlocks } from './readPbfBlocks';
import { createSourceCollector } from './sourceCollector';

const PROGRESS_STEP_PERCENT = 20;

export interface ExtractOptions {
  extractPath: string;
  boundingBox?: BoundingBox;
  reportProgress: (message: string) => void;
}

/**
 * Memory grows with the nodes inside `boundingBox`, not with the file. The file is read twice
 * because the format does not require nodes to precede the ways that use them.
 */
export async function readExtract(options: ExtractOptions): Promise<StreetSource> {
  const { extractPath, boundingBox } = options;
  const collector = createSourceCollector();

  await visitElements(options, 'Reading nodes', (element) => {
    if (element.type !== 'node') return;
    if (!boundingBox || isInBoundingBox(boundingBox, element)) collector.addNode(element);
  });
  await visitElements(options, 'Reading ways', (element) => {
    if (element.type === 'way') collector.addWay(element);
    if (element.type === 'relation') collector.addRelation(element);
  });

  if (collector.source.paths.length === 0) {
    const advice = boundingBox ? ' inside --bbox' : '; the file may be truncated';
    throw new Error(`${extractPath}: no walkable ways${advice}`);
  }
  return collector.source;
}

async function visitElements(
  { extractPath, reportProgress }: ExtractOptions,
  progressLabel: string,
  visitElement: (element: OsmElement) => void,
): Promise<void> {
  let reportedPercent = 0;
  try {
    for await (const { elements, progress } of readPbfBlocks(extractPath)) {
      elements.forEach(visitElement);
      const percent = Math.floor((progress * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
      if (percent > reportedPercent) reportProgress(`${progressLabel}: ${percent} %`);
      reportedPercent = percent;
    }
  } catch (error) {
    throw new Error(`${extractPath}: ${(error as Error).message}`, { cause: error });
  }
}
