export {default} from './BlockedUsersScreen';
