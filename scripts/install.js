import {installIfNeeded} from './run.js';

installIfNeeded();
