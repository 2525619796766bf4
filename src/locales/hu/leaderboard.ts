import type en from '../en/leaderboard';
import type {Translation} from '../types';

export default {} satisfies Translation<typeof en>;
