export {default} from './EditNameScreen';
