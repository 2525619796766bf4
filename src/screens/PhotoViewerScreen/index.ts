export {default} from './PhotoViewerScreen';
