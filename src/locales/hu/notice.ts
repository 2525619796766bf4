import type en from '../en/notice';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
