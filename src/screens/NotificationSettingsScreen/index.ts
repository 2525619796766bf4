export {default} from './NotificationSettingsScreen';
