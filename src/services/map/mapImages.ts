import destinationPin from '../../../assets/map/destination-pin.png';
import headingCone from '../../../assets/map/heading-cone.png';
import originPin from '../../../assets/map/origin-pin.png';
import trainA from '../../../assets/map/train-A.png';
import trainB from '../../../assets/map/train-B.png';
import trainC from '../../../assets/map/train-C.png';
import trainD from '../../../assets/map/train-D.png';

/** Keyed by line id. */
export const TRAIN_IMAGES: Record<string, number> = { A: trainA, B: trainB, C: trainC, D: trainD };

/** Keyed by the name that layers use in `icon-image`. */
export const MAP_IMAGES = { ...TRAIN_IMAGES, originPin, destinationPin, headingCone };
