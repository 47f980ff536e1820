export * from './colors';
export {default as commonTexts} from './common.en.json';
export * from './exchange';
export * from './gradients';
export * from './observable';
export * from './types';
