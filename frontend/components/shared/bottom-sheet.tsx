import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDragToClose } from '@/hooks/use-drag-to-close';
import { AppText } from './app-text';
import { DiscardDialog } from './discard-dialog';
import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Overlay } from './overlay';
import { useStyles } from './styles/bottom-sheet.styles';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling and margins to `children`, such as a `PagedList`. */
  fullHeight?: boolean;
  /** Asks before closing. */
  hasUnsavedChanges?: boolean;
}

export function BottomSheet({
  title,
  onClose,
  footer,
  fullHeight,
  hasUnsavedChanges,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = (): void => (hasUnsavedChanges ? setIsConfirmingClose(true) : onClose());
  const { handleProps, dragStyle } = useDragToClose(requestClose);

  return (
    <Overlay label={title} position="bottom" onClose={requestClose}>
      <Animated.View
        style={[
          styles.sheet,
          fullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom },
          dragStyle,
        ]}
      >
        <View {...handleProps} style={styles.dragArea}>
          <View style={styles.handle} />
          <Row spaceBetween style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={3}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
          </Row>
        </View>
        {fullHeight ? (
          children
        ) : (
          <FormScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            {children}
          </FormScrollView>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingClose(false)} />
      )}
    </Overlay>
  );
}
