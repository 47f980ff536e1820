import {CALENDAR_FILE, type OpenCalendarFile} from './types';

export const openCalendarFile: OpenCalendarFile = content => {
  const link = document.createElement('a');
  link.href = `data:${CALENDAR_FILE.type};charset=utf-8,${encodeURIComponent(content)}`;
  link.download = CALENDAR_FILE.name;
  link.click();
  return Promise.resolve();
};
