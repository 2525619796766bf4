import type en from '../en/capture';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
