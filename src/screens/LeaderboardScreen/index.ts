export {default} from './LeaderboardScreen';
