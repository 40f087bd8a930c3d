import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_TIMING } from '../theme/metrics';

/** A swipe turns the page if it would travel this fraction of the width. */
const PAGE_TURN_FRACTION = 0.25;
const COAST_SECONDS = 0.15;
const MAX_OVERSCROLL_FRACTION = 0.1;

interface SwipePagerProps<Item> {
  readonly items: readonly Item[];
  readonly index: number;
  readonly onIndexChange: (index: number) => void;
  readonly height: number;
  /** What a screen reader says for the current page. */
  readonly label: string;
  readonly renderItem: (item: Item, isActive: boolean) => ReactNode;
}

/** Full-width pages. Only the current page and its neighbors are mounted. */
export function SwipePager<Item extends { readonly id: string }>({
  items,
  index,
  onIndexChange,
  height,
  label,
  renderItem,
}: SwipePagerProps<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const position = useSharedValue(index);
  const lastIndex = items.length - 1;

  useEffect(() => {
    position.set(withTiming(index, ANIMATION_TIMING));
  }, [index, position]);

  const pan = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-16, 16],
    failOffsetY: [-24, 24],
    onUpdate: ({ translationX }) => {
      position.set(
        clamp(
          index - translationX / width,
          -MAX_OVERSCROLL_FRACTION,
          lastIndex + MAX_OVERSCROLL_FRACTION,
        ),
      );
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const travel = (translationX + velocityX * COAST_SECONDS) / width;
      const isPageTurn = !canceled && Math.abs(travel) > PAGE_TURN_FRACTION;
      const nextIndex = isPageTurn
        ? clamp(index - Math.sign(travel), 0, lastIndex)
        : index;
      position.set(withTiming(nextIndex, ANIMATION_TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const firstMountedIndex = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={1}
        aria-valuemax={items.length}
        aria-valuenow={index + 1}
        aria-valuetext={`${index + 1} of ${items.length}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === 'increment' ? 1 : -1;
          onIndexChange(clamp(index + step, 0, lastIndex));
        }}
        collapsable={false}
        style={[styles.viewport, { height }]}
      >
        {items.slice(firstMountedIndex, index + 2).map((item, offset) => {
          const pageIndex = firstMountedIndex + offset;
          const isActive = pageIndex === index;
          return (
            <PagerPage
              key={item.id}
              pageIndex={pageIndex}
              position={position}
              isActive={isActive}
            >
              {renderItem(item, isActive)}
            </PagerPage>
          );
        })}
      </View>
    </GestureDetector>
  );
}

interface PagerPageProps {
  readonly children: ReactNode;
  readonly pageIndex: number;
  readonly position: SharedValue<number>;
  readonly isActive: boolean;
}

function PagerPage({
  children,
  pageIndex,
  position,
  isActive,
}: PagerPageProps): ReactElement {
  const { width } = useWindowDimensions();
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, pageStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
