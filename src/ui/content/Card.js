import { Children, Fragment, useDeferredValue } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { mergeClasses } from '../theme';

const FIRST_ROW_COUNT = 10;

export function Card({ className, ...props }) {
  return <View className={mergeClasses('rounded-card bg-surface p-4', className)} {...props} />;
}

/** The one dark card of a screen: an overline, a large amount, and anything below them. */
export function AmountCard({ overline, amount, badge, trailing, children }) {
  return (
    <Card className="gap-1 bg-inverse">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="overline" numberOfLines={2} className="shrink text-accent">
          {overline}
        </Text>
        {badge}
      </View>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <Text
          variant={amount.length > 12 ? 'title' : 'amount'}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink text-on-inverse"
        >
          {amount}
        </Text>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

/** The small labelled figure at the right of an AmountCard. */
export function AmountCardFigure({ label, value }) {
  return (
    <View className="grow items-end">
      <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-on-inverse-secondary">
        {label}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={1.3} className="text-on-inverse">
        {value}
      </Text>
    </View>
  );
}

export function Divider() {
  return <View className="ml-4 h-px bg-muted" />;
}

/** A card of rows with dividers between them. A long one mounts its first rows a frame before the rest. */
export function RowGroup({ children, className }) {
  const rows = Children.toArray(children);
  const isComplete = useDeferredValue(true, rows.length <= FIRST_ROW_COUNT);
  return (
    <View className={mergeClasses('overflow-hidden rounded-card bg-surface', className)}>
      {(isComplete ? rows : rows.slice(0, FIRST_ROW_COUNT)).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 ? <Divider /> : null}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
