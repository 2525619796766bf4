export {default} from './OutboxScreen';
