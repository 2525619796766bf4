import type {SampleSignName} from '../device/deviceSettings';
import englishUrl from './english.jpg';
import hungarianUrl from './hungarian.jpg';
import polishUrl from './polish.jpg';

/** Drawn for the preview; the businesses and their contacts are invented. */
export const SAMPLE_SIGN_URLS: Record<SampleSignName, string> = {
  hungarian: hungarianUrl,
  polish: polishUrl,
  english: englishUrl,
};
