import Hash from 'lucide-react-native/icons/hash';

import { Avatar } from '../../../ui/content/Avatar';
import { Picture } from '../../../ui/content/Picture';

export function ChannelPicture({ channel: { type, name, imageUrl }, size }) {
  if (type === 'direct') return <Avatar name={name} url={imageUrl} size={size} />;
  return <Picture url={imageUrl} icon={Hash} size={size} />;
}
