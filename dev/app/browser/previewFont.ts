import interUrl from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/**
 * Supplies Inter under a name in react-native-web's system font stack, so that text has a phone's
 * proportions on a computer without San Francisco.
 */
export function loadPreviewFont(): void {
  document.fonts.add(new FontFace('Segoe UI', `url("${interUrl}")`, { weight: '100 900' }));
}
