export {Sheet} from '../Sheet';
