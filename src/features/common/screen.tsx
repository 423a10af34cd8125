import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { COLUMN_STYLE, PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { useScreenFocus } from '@/ui/use-screen-focus';

import { APP_NAME } from './names';
import { navigateBack } from './navigation';

interface ScreenProps {
  readonly title: string;
  /** A tab has a large title and no back button. A modal has a close button instead. */
  readonly kind?: 'tab' | 'pushed' | 'modal';
  /** Icon buttons at the end of the top bar. */
  readonly actions?: ReactNode;
  readonly children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and the top bar. */
export function Screen({ title, kind = 'pushed', actions, children }: ScreenProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const appName = t(APP_NAME);
  const screenRef = useScreenFocus(title === appName ? title : `${title} – ${appName}`);
  const isTab = kind === 'tab';
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View ref={screenRef} role="main" style={[styles.screen, safeArea]}>
      <View style={styles.topBar}>
        {kind === 'pushed' && (
          <IconButton icon="ArrowLeft" isDirectional label={t`Back`} onPress={navigateBack} />
        )}
        {kind === 'modal' && <IconButton icon="X" label={t`Close`} onPress={navigateBack} />}
        <Text
          variant={isTab ? 'title' : 'heading'}
          role="heading"
          aria-level={1}
          tabIndex={-1}
          maxFontSizeMultiplier={1.15}
          style={[styles.title, isTab && styles.tabTitle]}
        >
          {title}
        </Text>
        {actions}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  topBar: {
    ...COLUMN_STYLE,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.xs,
  },
  title: { flex: 1, paddingStart: SPACE.xs },
  tabTitle: { paddingStart: PAGE_MARGIN - SPACE.xs },
  body: { flex: 1 },
}));
