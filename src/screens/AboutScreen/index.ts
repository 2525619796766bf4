export {default} from './AboutScreen';
