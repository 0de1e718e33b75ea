import { ContactName, formatDisplayName } from '../../domain/contact';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Avatar } from '../ui';
import { getInitials } from './getInitials';

export interface ContactAvatarProps {
  contact: ContactName & { photoRef: string | null };
  /** 28 in a table row, 44 (default) in a list, 72 on the card. */
  size?: number;
}

/** The contact's photo, or its initials on a tint that follows from its name. */
export function ContactAvatar({ contact, size }: ContactAvatarProps) {
  return (
    <Avatar
      initials={getInitials(contact)}
      tintKey={formatDisplayName(contact)}
      photoUri={usePhotoUri(contact.photoRef)}
      size={size}
    />
  );
}
