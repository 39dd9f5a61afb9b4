import './diagram.css';
import type { MapDependencies } from '@/services/map/mapDependencies';
import { BrowserMap } from './BrowserMap';
import { loadLabelFonts } from './labelFonts';
import { createPmtilesBasemap } from './pmtilesBasemap';

export function createBrowserMapDependencies(): MapDependencies {
  const basemapUrl = process.env.EXPO_PUBLIC_BASEMAP_URL;
  loadLabelFonts();
  return { MapView: BrowserMap, basemap: basemapUrl ? createPmtilesBasemap(basemapUrl) : null };
}
