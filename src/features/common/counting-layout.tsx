import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/ui/theme';
import { COLUMN_STYLE, SPACE } from '@/ui/tokens';
import { useIsShortLandscape } from '@/ui/use-is-short-landscape';

import { useScreenAwake } from './use-screen-awake';

interface CountingLayoutProps {
  /** Without it, the pad fills the screen. */
  readonly text?: ReactNode;
  readonly pad: ReactNode;
  /** ToolButtons. */
  readonly children: ReactNode;
}

/** The text above the pad and its tools, or beside them on a phone held sideways. */
export function CountingLayout({ text, pad, children }: CountingLayoutProps): ReactElement {
  const styles = useStyles();
  const isSideBySide = useIsShortLandscape();
  const dividedPanelStyle = isSideBySide ? styles.sidePanel : styles.bottomPanel;
  useScreenAwake();
  return (
    <View style={[styles.fill, isSideBySide && styles.row]}>
      {text}
      <View style={text ? dividedPanelStyle : styles.fill}>
        {pad}
        <View style={styles.tools}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  bottomPanel: { borderTopWidth: 1, borderColor: colors.rule },
  sidePanel: { width: 260, borderStartWidth: 1, borderColor: colors.rule },
  tools: { ...COLUMN_STYLE, flexDirection: 'row', paddingHorizontal: SPACE.sm },
}));
