import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Button } from '../controls/Button';
import { IconCircle } from './Icon';
import { Text } from './Text';
import { mergeClasses, useColors, useIsLargeText } from '../theme';

function StitchedCircle({ icon }) {
  const { accent } = useColors();
  return (
    <View aria-hidden className="mb-4 h-[124px] w-[124px] items-center justify-center">
      <View className="absolute">
        <Svg width={124} height={124}>
          <Circle
            cx={62}
            cy={62}
            r={60}
            fill="none"
            stroke={accent}
            strokeWidth={2}
            strokeDasharray="6 4.47"
          />
        </Svg>
      </View>
      <IconCircle icon={icon} tone="accent" size={100} iconSize={40} />
    </View>
  );
}

/** `action` holds the props of a Button. */
export function EmptyState({ icon, title, message, action, children }) {
  const padding = useIsLargeText() ? 'px-2 py-4' : 'px-6 py-12';
  return (
    <View className={mergeClasses('items-center gap-1.5', padding)}>
      <StitchedCircle icon={icon} />
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-secondary">{message}</Text>
      {action ? <Button className="mt-4 px-8" {...action} /> : null}
      {children}
    </View>
  );
}

export function NoResultsState({ query, filterLabel }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('states.noResultsTitle')}
      message={t(filterLabel ? 'states.noResultsInFilter' : 'states.noResultsMessage', {
        query,
        filterLabel,
      })}
    />
  );
}
