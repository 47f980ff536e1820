import type {ReactElement} from 'react';
import {classes, shieldTap} from '@/components/kit';
import type {SmallBoxProps} from './types';

const LINES = 'relative overflow-hidden pl-[3px] text-[11px] leading-[14px]';

/** Plain elements, because react-native-web's own cost several times as much to draw. */
export function SmallBox({
  name,
  title,
  titleLines,
  isMuted,
  detail,
  detailLines,
  className,
  frame,
  onPress,
  children,
}: SmallBoxProps): ReactElement {
  return (
    <button
      type="button"
      aria-label={name}
      className={`absolute flex flex-col overflow-hidden pt-[3px] text-left active:opacity-70 ${className}`}
      style={frame}
      onClick={event => {
        shieldTap(event);
        // A press from a keyboard has no place.
        onPress(
          event.detail &&
            event.clientY - event.currentTarget.getBoundingClientRect().top,
        );
      }}>
      {children}
      <span
        aria-hidden
        className={classes(
          LINES,
          'w-full shrink-0 font-rubik-medium',
          titleLines === 1 ? 'truncate' : 'line-clamp-2',
          isMuted ? 'text-muted' : 'text-ink',
        )}>
        {title}
      </span>
      {detail !== undefined && (
        <span
          aria-hidden
          className={`${LINES} line-clamp-1 font-rubik text-muted`}
          style={{WebkitLineClamp: detailLines}}>
          {detail}
        </span>
      )}
    </button>
  );
}
