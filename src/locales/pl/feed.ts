import type en from '../en/feed';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
