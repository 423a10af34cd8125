import { useLingui } from '@lingui/react/macro';
import { Component, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { AdService } from '@/services/ad-service';
import { createStyles } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

import { useServices } from './services-context';
import { useObservable } from './use-observable';

/** A banner that throws disappears, instead of taking its screen down. */
class BannerBoundary extends Component<{ readonly children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}

function LoadedBanner({ ads }: { readonly ads: AdService }): ReactElement | null {
  const { t } = useLingui();
  const styles = useStyles();
  const element = useObservable(ads.banner)?.element;
  if (!isValidElement(element)) return null;
  return (
    <View role="region" aria-label={t`Advertisement`} style={styles.slot} testID="ad-banner">
      {element}
    </View>
  );
}

/** Takes no space unless there is an ad to show. */
export function AdBanner(): ReactElement | null {
  const { ads } = useServices();
  if (!ads) return null;
  return (
    <BannerBoundary>
      <LoadedBanner ads={ads} />
    </BannerBoundary>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
