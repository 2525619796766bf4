import {containsOffensiveText} from '../contentRules/containsOffensiveText.js';
import {judgePhotoScore} from '../contentRules/judgePhotoScore.js';
import type {Dependencies} from '../dependencies.js';
import type {RejectionReason} from '../http/enums.js';
import type {NoticeRecord} from '../notices/repository.js';
import {joinLines} from '../ocr/extractOcrResult.js';
import {getLanguageHint} from '../ocr/photoLocale.js';
import {getRecognizedLines} from '../ocr/service.js';

export type Verdict = 'pass' | 'uncertainPhoto' | RejectionReason;

/** Checks the typed text, the image and the text in the image. Throws when a check cannot be made. */
export async function checkNotice(
  dependencies: Dependencies,
  notice: NoticeRecord,
): Promise<Verdict> {
  const {title, body, businessName, emails, photoKey, photoHash, lat, lng} =
    notice;
  if (
    [title, body, businessName, ...emails].some(
      text => text && containsOffensiveText(text),
    )
  ) {
    return 'offensiveText';
  }

  const jpeg =
    photoKey === null ? null : await dependencies.mediaStorage.read(photoKey);
  if (!jpeg || photoHash === null) {
    throw new Error(`The photo of notice ${notice.id} is missing`);
  }
  const judgement = judgePhotoScore(
    await dependencies.photoClassifier.classifyPhoto(jpeg),
  );
  if (judgement === 'reject') {
    return 'inappropriatePhoto';
  }

  const lines = await getRecognizedLines(
    dependencies,
    {userId: notice.posterId, photoHash},
    () => Promise.resolve(jpeg),
    {
      priority: 'moderation',
      languageHint: getLanguageHint({region: '', lat, lng}),
    },
  );
  if (containsOffensiveText(joinLines(lines))) {
    return 'offensivePhotoText';
  }
  return judgement === 'pass' ? 'pass' : 'uncertainPhoto';
}
