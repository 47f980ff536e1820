// Hermes lacks crypto.getRandomValues (for uuid) and Intl.PluralRules.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import './src/themes/tailwind.css';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {onBackgroundRefresh} from './src/lib/background';
import {hearNews} from './src/store/news';

AppRegistry.registerComponent(name, () => App);
onBackgroundRefresh(hearNews);
