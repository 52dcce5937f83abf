import type { Visitor } from '@/api/schema.gen';
import { getVisitorPhoto } from '@/api/visitors';
import { Avatar } from '@/components/shared';
import { useImageSource } from '@/hooks/use-image-source';

interface VisitorAvatarProps {
  visitor: Pick<Visitor, 'fullName' | 'photoUrl'>;
  size?: number;
}

export function VisitorAvatar({ visitor: { fullName, photoUrl }, size }: VisitorAvatarProps) {
  const photo = useImageSource(photoUrl ? getVisitorPhoto(photoUrl) : null);
  return <Avatar name={fullName} photo={photo} size={size} />;
}
