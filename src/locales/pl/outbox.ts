import type en from '../en/outbox';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
