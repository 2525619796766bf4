export {default} from './ProfileScreen';
