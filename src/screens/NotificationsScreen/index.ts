export {default} from './NotificationsScreen';
