export {default} from './PasswordScreen';
