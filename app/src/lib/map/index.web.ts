import type {ComponentType} from 'react';
import type {PlaceMapProps} from './types';

/** The browser shows the address alone. */
export const PlaceMap: ComponentType<PlaceMapProps> | null = null;
