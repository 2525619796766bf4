export {default} from './FeedScreen';
