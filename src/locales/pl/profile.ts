import type en from '../en/profile';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
