import type en from '../en/onboarding';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
