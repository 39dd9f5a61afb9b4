import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { BOLD_FONTS, REGULAR_FONTS } from '@/services/map/labelLayers';

/** With no `glyphs` URL, maplibre-gl draws labels with the CSS fonts that `text-font` names. */
export function loadLabelFonts(): void {
  for (const family of [REGULAR_FONTS[0]!, BOLD_FONTS[0]!]) {
    const font = new FontFace(family, `url("${interUrl}")`, { weight: '100 900' });
    document.fonts.add(font);
    void font.load();
  }
}
