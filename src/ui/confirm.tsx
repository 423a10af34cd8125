import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { Overlay } from './overlay';
import { Text } from './text';
import { createStyles } from './theme';
import { PAGE_MARGIN, RADIUS, SPACE } from './tokens';
import { useIsShortLandscape } from './use-is-short-landscape';
import type { CloseModal } from './use-modal-dismissal';

interface ConfirmProps {
  readonly title: string;
  readonly message?: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  /** Called after either answer. */
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** A yes-or-no question, open for as long as it is mounted. */
export function Confirm({
  title,
  message,
  confirmLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const isShortLandscape = useIsShortLandscape();
  const closeRef = useRef<CloseModal>(null);
  return (
    <Overlay label={title} onClose={onClose} closeRef={closeRef}>
      <View style={styles.frame}>
        <View
          style={[styles.dialog, isShortLandscape && styles.wideDialog]}
          onAccessibilityEscape={onClose}
        >
          <ScrollView
            contentContainerStyle={styles.content}
            alwaysBounceVertical={false}
            persistentScrollbar
          >
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            {message !== undefined && <Text tone="muted">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button variant="secondary" label={t`Cancel`} onPress={onClose} style={styles.button} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => closeRef.current?.(onConfirm)}
              style={styles.button}
              testID="confirm-yes"
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  wideDialog: { maxWidth: 560 },
  content: { gap: SPACE.sm, padding: PAGE_MARGIN, paddingBottom: SPACE.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md, padding: PAGE_MARGIN },
  button: { flexGrow: 1, flexShrink: 1, minWidth: 100 },
}));
