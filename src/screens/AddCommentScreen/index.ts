export {default} from './AddCommentScreen';
