import { Pressable } from 'react-native';

import { useIsOnline } from '../../api/useIsOnline';
import { mergeClasses } from '../theme';

/** The base of every control. With `isWrite` it is disabled while the device is offline. */
export function Touchable({ role = 'button', isWrite = false, disabled, className, ...props }) {
  const isOnline = useIsOnline();
  const isDisabled = Boolean(disabled) || (isWrite && !isOnline);
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      className={mergeClasses('active:opacity-60', isDisabled && 'opacity-40', className)}
      {...props}
    />
  );
}
