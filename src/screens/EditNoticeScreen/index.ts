export {default} from './EditNoticeScreen';
