import type en from '../en/onboarding';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
