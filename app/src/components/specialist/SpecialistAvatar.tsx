import type {ComponentProps, ReactElement} from 'react';
import {Avatar} from '@/components/kit';
import {useImage} from '@/hooks';

type AvatarProps = Omit<ComponentProps<typeof Avatar>, 'uri'>;

function Downloaded({url, ...rest}: AvatarProps & {url: string}): ReactElement {
  return <Avatar uri={useImage(url).currentData} {...rest} />;
}

/** The profile's photo, or initials while there is none to show. */
export function SpecialistAvatar({
  photoUrl,
  ...rest
}: AvatarProps & {photoUrl: string | null | undefined}): ReactElement {
  return photoUrl ? (
    <Downloaded url={photoUrl} {...rest} />
  ) : (
    <Avatar {...rest} />
  );
}
