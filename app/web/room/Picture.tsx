import {useEffect, useRef, type ReactElement} from 'react';

interface Props {
  stream: MediaStream;
  label: string;
  /** One's own picture is mirrored and silent. */
  own?: boolean;
}

export function Picture({stream, label, own = false}: Props): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    video.current!.srcObject = stream;
  }, [stream]);
  return (
    <video
      ref={video}
      autoPlay
      playsInline
      muted={own}
      aria-label={label}
      className={`absolute h-full w-full ${own ? '-scale-x-100 object-cover' : 'object-contain'}`}
    />
  );
}
