import type en from '../en/auth';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
