import type en from '../en/comments';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
