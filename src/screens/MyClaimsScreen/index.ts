export {default} from './MyClaimsScreen';
