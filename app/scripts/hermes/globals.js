// What React Native and index.js add to Hermes before the app's own code runs.
import 'intl-pluralrules';

export {AbortController} from 'abort-controller/dist/abort-controller';

let count = 0;
export const crypto = {
  getRandomValues: bytes => bytes.map(() => count++ * 37),
};

/** The command-line program's own throws on undefined, which React Native's accepts. */
const clear = globalThis['clearTimeout'].bind(globalThis);
export const clearTimeout = timer => timer !== undefined && clear(timer);
