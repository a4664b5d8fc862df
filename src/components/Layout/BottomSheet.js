import {RADII} from '@smetka/core/tokens';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {IconButton, ThemedText} from '~components/Common';
import useTheme from '~theme/useTheme';
import {keepFocusedInputVisible} from './scrollIntoView';
import useBottomPadding from './useBottomPadding';

const ENTRY_OFFSET = 240;
const CLOSE_DRAG_DISTANCE = 80;
const TIMING = {duration: 180};

/**
 * A sheet over a dimmed screen: the root of a sheet route, or the child of an Overlay.
 * `children` scroll, and `footer` stays above the keyboard. `headerAction` precedes the close button.
 */
const BottomSheet = ({
  title,
  headerAction,
  footer,
  onClose,
  scrollRef,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > 1;
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const handleClose = () => onClose();
  const handleViewportLayout = event => {
    setViewportHeight(event.nativeEvent.layout.height);
    keepFocusedInputVisible(event);
  };

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({translationY}) => offset.set(Math.max(translationY, 0)))
    .onEnd(({translationY}) => {
      // The sheet returns in either case, because a form may ask before it closes.
      offset.set(withTiming(0, TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(handleClose);
      }
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.backdrop,
        {backgroundColor: colors.backdrop, paddingTop: insets.top + 12},
      ]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={handleClose}
        style={[
          styles.sheet,
          {backgroundColor: colors.surface, paddingBottom},
          offsetStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={[styles.handle, {backgroundColor: colors.border}]} />
            {title ? (
              <View style={styles.header}>
                <ThemedText
                  variant="heading"
                  role="heading"
                  numberOfLines={3}
                  style={styles.title}>
                  {title}
                </ThemedText>
                {headerAction}
                <IconButton
                  icon={X}
                  label={t('common.close')}
                  onPress={handleClose}
                />
              </View>
            ) : null}
          </View>
        </GestureDetector>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          bounces={false}
          onLayout={handleViewportLayout}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && (
          <View
            style={[
              styles.footer,
              {borderColor: isOverflowing ? colors.border : colors.surface},
            ]}>
            {footer}
          </View>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  backdrop: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    marginBottom: 4,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 20,
    paddingRight: 9,
  },
  title: {flex: 1, paddingVertical: 6},
  content: {gap: 14, paddingHorizontal: 20, paddingTop: 4, paddingBottom: 4},
  footer: {gap: 10, paddingHorizontal: 20, paddingTop: 10, borderTopWidth: 1},
});

export default BottomSheet;
