export {default} from './ClaimFormScreen';
