import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ComponentProps, createContext, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { hideToast } from '@/feedback/toast';
import { useBackButton } from '@/hooks/use-back-button';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { createStyles } from '@/hooks/use-theme';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

export const IsInSheetContext = createContext(false);

const TALL_SNAP_POINTS = ['100%'];

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Drops the side padding and gaps, for rows that run from edge to edge. */
  isFlush?: boolean;
  /** Takes the full height instead of fitting its content, for content that changes as the user types. */
  isTall?: boolean;
  /** Ignores swipes and backdrop taps, and asks before the close or back button discards the input. */
  hasUnsavedInput?: boolean;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
    />
  );
}

/** A tap snaps to the open position. With `none`, it would reach the screen beneath. */
function InertBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <Backdrop {...props} pressBehavior={0} />;
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

/** Renders in the provider's portal, where the insets are the window's and not those of the calling screen. */
function SheetContent({ title, onClose, children, isFlush }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="dialog" aria-modal aria-label={title} style={{ paddingBottom: bottom + SPACING.lg }}>
      <Row style={styles.header}>
        <Text role="heading" variant="headline" grow>
          {title}
        </Text>
        <IconButton icon="close" color="muted" label={t('actions.close')} onPress={onClose} />
      </Row>
      <Column gap={isFlush ? 'none' : 'lg'} style={!isFlush && styles.body}>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </Column>
    </View>
  );
}

/** A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet(props: SheetProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const isMounted = useRef(false);
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  async function requestClose(): Promise<void> {
    if (!props.hasUnsavedInput || (await confirmDiscard())) props.onClose();
  }

  useBackButton(requestClose);

  useEffect(() => {
    const modal = modalRef.current;
    isMounted.current = true;
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    return () => {
      isMounted.current = false;
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={top + SPACING.xxxl}
      enableDynamicSizing={!props.isTall}
      snapPoints={props.isTall ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose={!props.hasUnsavedInput}
      backdropComponent={props.hasUnsavedInput ? InertBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      onDismiss={() => isMounted.current && props.onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetContent {...props} onClose={requestClose} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.strongBorder,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  body: { paddingHorizontal: SPACING.lg },
}));
