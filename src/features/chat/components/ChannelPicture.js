import Hash from 'lucide-react-native/icons/hash';

import { Avatar } from '../../../ui/Avatar';
import { Picture } from '../../../ui/Picture';

export function ChannelPicture({ channel: { type, name, imageUrl }, size }) {
  if (type === 'direct') return <Avatar name={name} url={imageUrl} size={size} />;
  return <Picture url={imageUrl} icon={Hash} size={size} />;
}
