export {default} from './OriginScreen';
