import type en from '../en/review';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
