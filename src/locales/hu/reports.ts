import type en from '../en/reports';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
