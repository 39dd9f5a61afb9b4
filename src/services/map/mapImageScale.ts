/** Pixels per point in the files of `assets/map`. */
export const MAP_IMAGE_SCALE = 4;
