import type en from '../en/feed';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
