import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Placeholder } from '@/components/foundation/placeholder';
import { IconButton } from '@/components/ui/icon-button';
import { themedStyles } from '@/design/theme';
import { corner, space } from '@/design/tokens';

const MAX_ZOOM = 6;
const ZOOM_STEP = 2;

/** Pinch, drag or double-tap. The buttons do the same for a mouse or a screen reader. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isDamaged, setDamaged] = useState(false);
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ zoom: 1, x: 0, y: 0 });

  /** Zooms about a point measured from the frame's centre, and keeps the frame covered. */
  function zoomed(
    factor: number,
    aboutX = 0,
    aboutY = 0,
    dragX = 0,
    dragY = 0,
  ): { zoom: number; x: number; y: number } {
    'worklet';
    const { zoom: before, x, y } = view.get();
    const zoom = clamp(before * factor, 1, MAX_ZOOM);
    const slackX = (frame.get().width * (zoom - 1)) / 2;
    const slackY = (frame.get().height * (zoom - 1)) / 2;
    return {
      zoom,
      x: clamp(aboutX + ((x - aboutX) * zoom) / before + dragX, -slackX, slackX),
      y: clamp(aboutY + ((y - aboutY) * zoom) / before + dragY, -slackY, slackY),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      view.set(zoomed(scaleChange, focalX - frame.get().width / 2, focalY - frame.get().height / 2));
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      'worklet';
      view.set(zoomed(1, 0, 0, changeX, changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => {
        'worklet';
        const factor = view.get().zoom > 1 ? 0 : ZOOM_STEP;
        view.set(withTiming(zoomed(factor, x - frame.get().width / 2, y - frame.get().height / 2)));
      }),
  );
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  if (isDamaged)
    return (
      <Placeholder
        icon="image"
        tint="warning"
        title={t('records.viewer.damagedPicture')}
        message={t('records.pdf.shareInstead')}
      />
    );
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.fill}
          onLayout={({ nativeEvent: { layout } }) =>
            frame.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[styles.fill, placed]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              allowDownscaling={false}
              cachePolicy="none"
              style={styles.fill}
              onError={() => setDamaged(true)}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="zoomOut"
          label={t('records.viewer.zoomOut')}
          onPress={() => view.set(withTiming(zoomed(1 / ZOOM_STEP)))}
        />
        <IconButton
          icon="zoomIn"
          label={t('records.viewer.zoomIn')}
          onPress={() => view.set(withTiming(zoomed(ZOOM_STEP)))}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.neutralTint },
  fill: { flex: 1 },
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    flexDirection: 'row',
    borderRadius: corner.pill,
    backgroundColor: colors.card,
  },
}));
