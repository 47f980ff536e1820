import {LateModule} from '@/lib/lateModules';

/** A sheet's gestures and animations are a quarter of what a booking link would otherwise load. */
export const sheetModule = new LateModule(() => import('../Sheet'));
