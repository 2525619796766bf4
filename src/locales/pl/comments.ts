import type en from '../en/comments';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
