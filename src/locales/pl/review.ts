import type en from '../en/review';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
