import type en from '../en/claims';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
