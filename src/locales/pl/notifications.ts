import type en from '../en/notifications';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
