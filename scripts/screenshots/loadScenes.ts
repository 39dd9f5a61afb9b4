import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

async function importScenes(fileName: string): Promise<Scene[]> {
  const moduleUrl = pathToFileURL(path.join(SCENE_DIRECTORY, fileName));
  const { scenes = [] } = (await import(moduleUrl.href)) as { scenes?: Scene[] };
  return scenes;
}

/** The scenes whose name starts with one of `namePrefixes`; all of them when it is empty. */
export async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  const fileNames = (await readdir(SCENE_DIRECTORY)).filter((name) => name.endsWith('.ts'));
  const scenes = (await Promise.all(fileNames.map(importScenes))).flat();
  if (namePrefixes.length === 0) return scenes;
  return scenes.filter(({ name }) => namePrefixes.some((prefix) => name.startsWith(prefix)));
}
