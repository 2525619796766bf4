import type en from '../en/settings';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
