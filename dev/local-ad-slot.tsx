import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AdSlot, Banner } from '@/domain/ports/ad-slot';
import { Text } from '@/ui/text';
import { createStyles, useTheme } from '@/ui/theme';

// Kept out of the Lingui catalogues, which ship in the production bundle.
const SAMPLE_LABEL = { en: 'Sample banner', ar: 'إعلان تجريبي' };

function SampleBanner(): ReactElement {
  const { language } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Text variant="caption" tone="muted" align="center">
        {SAMPLE_LABEL[language]}
      </Text>
    </View>
  );
}

export class LocalAdSlot implements AdSlot {
  showsSample = false;

  async load(): Promise<Banner | null> {
    return this.showsSample ? { element: <SampleBanner /> } : null;
  }
}

const useStyles = createStyles((colors) => ({
  banner: { width: 320, minHeight: 50, justifyContent: 'center', backgroundColor: colors.wash },
}));
