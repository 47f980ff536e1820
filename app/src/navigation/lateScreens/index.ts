// A phone has all its screens on the device, so only a browser loads these late.
export * from './entrance';
export * from './rest';
