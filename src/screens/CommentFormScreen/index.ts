export {default} from './CommentFormScreen';
