export {default} from './PublishResultScreen';
