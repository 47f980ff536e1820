export {default as Video} from 'react-native-video';
