import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildMediaSource } from '../../api/client';
import { getInitials } from '../../lib/initials';
import { Icon } from './Icon';
import { Text } from './Text';
import { mergeClasses } from '../theme';

// Up to this size in points, the small thumbnail has enough pixels.
const MAX_SMALL_SIZE = 64;

function selectCopy(size, isFullSize) {
  if (isFullSize) return 'preview';
  return size <= MAX_SMALL_SIZE ? 'small-thumbnail' : 'thumbnail';
}

function Placeholder({ name, icon, size }) {
  if (!name) return <Icon icon={icon} size={size > 80 ? 32 : 20} color="secondary" />;
  return (
    <Text
      aria-hidden
      variant={size < 60 ? 'strong' : 'title'}
      maxFontSizeMultiplier={1}
      className="text-secondary"
    >
      {getInitials(name)}
    </Text>
  );
}

/**
 * An image with a fixed frame. `url` is an upload's API path and loads a thumbnail, or its
 * preview with `isFullSize`; `source` is a bundled or local image. Without either, the initials
 * of `name` show, or else `icon`.
 */
export function Picture({
  url,
  source,
  size,
  label = '',
  name,
  icon = ImageIcon,
  isFullSize = false,
  contentFit = 'cover',
  className,
  style,
}) {
  const path = url && `${url}/${selectCopy(size, isFullSize)}`;
  const imageSource = useMemo(() => (path ? buildMediaSource(path) : source), [path, source]);
  return (
    <View
      className={mergeClasses(
        'items-center justify-center overflow-hidden rounded-picture bg-muted',
        size < 50 && 'rounded-xl',
        className,
      )}
      style={[size && { width: size, height: size }, style]}
    >
      {imageSource ? (
        <Image
          source={imageSource}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Placeholder name={name} icon={icon} size={size} />
      )}
    </View>
  );
}
