export {default} from './ReviewScreen';
