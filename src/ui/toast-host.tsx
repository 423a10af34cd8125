import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { AlertText } from './alert-text';
import { Button } from './button';
import { IconButton } from './icon-button';
import { createStyles, useTheme } from './theme';
import { hideToast, type ToastContent } from './toast';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from './tokens';
import { useReducedMotion } from './use-reduced-motion';

function ToastBody({ message, isError = false, isRaised, action }: ToastContent): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const handleAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      style={[styles.toast, isError && styles.error, isRaised && styles.raised]}
      role="region"
      aria-label={t`Message`}
      testID="toast"
    >
      <AlertText
        key={message}
        message={message}
        tone={isError ? 'danger' : 'ink'}
        style={[styles.message, hasLargeText && action ? styles.fullLine : styles.besideButtons]}
      />
      <View style={styles.buttons}>
        {action && <Button variant="plain" label={action.label} onPress={handleAction} />}
        {(isError || action) && (
          <IconButton icon="X" size={18} label={t`Dismiss`} onPress={hideToast} />
        )}
      </View>
    </View>
  );
}

// The library keeps a hidden toast mounted, where its buttons would still take focus.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastBody {...props} />,
};

export function ToastHost({ bottomOffset }: { readonly bottomOffset: number }): ReactElement {
  const duration = useReducedMotion() ? 0 : 150;
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottomOffset}
      swipeable={false}
      visibilityTime={3000}
      animationConfig={{ type: 'timing', duration }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
  raised: { marginBottom: MIN_TARGET_SIZE + SPACE.md },
  error: { borderColor: colors.danger },
  message: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  besideButtons: { flex: 1 },
  fullLine: { width: '100%' },
  buttons: { flexDirection: 'row', alignItems: 'center' },
}));
