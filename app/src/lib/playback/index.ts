import type {OnLoadData} from 'react-native-video';

export {default as Video} from 'react-native-video';

/** A phone's player can report its size late, so only a browser's is judged by it. */
export const hasPicture: (loaded: OnLoadData) => boolean = () => true;
