export {default} from './NoticeDetailScreen';
