import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './backdrop';
import { IconButton } from './icon-button';
import { type InputComponent, InputComponentContext } from './input';
import { Overlay } from './overlay';
import { Text } from './text';
import { createStyles } from './theme';
import { COLUMN_STYLE, PAGE_MARGIN, RADIUS, SPACE } from './tokens';
import type { CloseModal } from './use-modal-dismissal';

export interface SheetProps {
  readonly title: string;
  /** A request to close. The owner unmounts the sheet, or first asks about unsaved input. */
  readonly onClose: () => void;
  readonly closeRef?: Ref<CloseModal>;
  /** Fills the screen instead of fitting the content, for content whose height keeps changing. */
  readonly isFullHeight?: boolean;
  /** Disables swiping down, which cannot be cancelled once the sheet has slid away. */
  readonly hasUnsavedInput?: boolean;
  /** Has no horizontal padding, so that rows can span the sheet. */
  readonly children: ReactNode;
}

// BottomSheetTextInput throws on blur in a browser.
const SHEET_INPUT = {
  Component: Platform.OS === 'web' ? TextInput : (BottomSheetTextInput as InputComponent),
};
const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 180 };

export function SheetPanel({
  title,
  onClose,
  closeRef,
  isFullHeight = false,
  hasUnsavedInput = false,
  children,
}: SheetProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} closeRef={closeRef}>
      <GestureHandlerRootView style={styles.column} onAccessibilityEscape={onClose}>
        {/* On Android, this root view ignores pointerEvents and covers the Overlay's backdrop. */}
        {Platform.OS === 'android' && <Backdrop onPress={onClose} />}
        <BottomSheet
          // The defaults would present the whole sheet as one slider named "Bottom Sheet".
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          handleComponent={null}
          style={styles.sheet}
          topInset={insets.top + SPACE.xl}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={!hasUnsavedInput}
          enableOverDrag={false}
          // Any other value pads the sheet, even though over-dragging is off.
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          animationConfigs={ANIMATION_CONFIG}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.lg }}
          >
            <View style={styles.header}>
              <Text
                variant="heading"
                role="heading"
                aria-level={2}
                maxFontSizeMultiplier={1.6}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="X" label={t`Close`} onPress={onClose} />
            </View>
            <InputComponentContext value={SHEET_INPUT}>{children}</InputComponentContext>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  column: { ...COLUMN_STYLE, flex: 1, pointerEvents: 'box-none' },
  sheet: {
    overflow: 'hidden',
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: PAGE_MARGIN,
    paddingEnd: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
}));
