import { ContactName, formatDisplayName } from '../../domain/contact';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { Avatar } from '../ui';
import { getInitials } from './getInitials';

export interface ContactAvatarProps {
  contact: ContactName & { photoRef: string | null };
  /** 28 in a table row, 44 (default) in a list, 72 on the card. */
  size?: number;
  /** Defaults to the display name. A form passes a fixed key, so that typing leaves the tint alone. */
  tintKey?: string;
}

/** The contact's photo, or its initials on a tint that follows from its name. */
export function ContactAvatar({
  contact,
  size,
  tintKey = formatDisplayName(contact),
}: ContactAvatarProps) {
  return (
    <Avatar
      initials={getInitials(contact)}
      tintKey={tintKey}
      photoUri={usePhotoUri(contact.photoRef)}
      size={size}
    />
  );
}
