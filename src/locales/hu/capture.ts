import type en from '../en/capture';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
