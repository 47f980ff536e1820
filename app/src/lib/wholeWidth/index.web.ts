import {useLayoutEffect} from 'react';

/** Lifts the phone's width, to which page.css keeps the app on a larger screen. */
export function useWholeWidth(wanted: boolean): void {
  useLayoutEffect(() => {
    if (!wanted) return undefined;
    document.body.classList.add('whole-width');
    return () => document.body.classList.remove('whole-width');
  }, [wanted]);
}
