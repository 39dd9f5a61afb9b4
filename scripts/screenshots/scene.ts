import type { AppSession, SessionOptions } from '../../test/support/preview';

export type { AppSession };

/** One state of one screen. Each file in `scenes/` exports `scenes: Scene[]`. */
export interface Scene extends Omit<SessionOptions, 'device'> {
  /** `<screen>-<state>`; the start of each picture's file name. */
  name: string;
  /** Main scenes are also captured on a small phone in Portuguese. */
  isMain?: boolean;
  /** The wait before each picture, for a scene that is slow to redraw, such as a map. */
  transitionMs?: number;
  /** Opens the app, brings it to the state and waits until that state is visible. */
  setUp(app: AppSession): Promise<void>;
}
