export {default} from './CaptureScreen';
export {default as RetakeScreen} from './RetakeScreen';
