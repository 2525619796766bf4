import type en from '../en/reports';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
