import type en from '../en/leaderboard';
import type {PolishTranslation} from '../types';

export default {} satisfies PolishTranslation<typeof en>;
