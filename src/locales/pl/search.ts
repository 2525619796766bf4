import type en from '../en/search';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
