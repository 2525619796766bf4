import type en from '../en/notice';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
