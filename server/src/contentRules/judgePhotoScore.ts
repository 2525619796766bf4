type PhotoVerdict = 'pass' | 'uncertain' | 'reject';

const UNCERTAIN_FROM_SCORE = 0.5;
const REJECT_FROM_SCORE = 0.85;

/** Maps a `PhotoClassifier` score to a verdict. NaN is uncertain. */
export function judgePhotoScore(score: number): PhotoVerdict {
  if (score < UNCERTAIN_FROM_SCORE) {
    return 'pass';
  }
  return score >= REJECT_FROM_SCORE ? 'reject' : 'uncertain';
}
