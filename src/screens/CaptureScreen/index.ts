export {default} from './CaptureScreen';
