import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { BillingLinks } from '@/domain/ports/billing';
import { useServices } from '@/features/common/services-context';
import { Button } from '@/ui/button';
import { showToast } from '@/ui/toast';

function ExternalLink({
  label,
  url,
}: {
  readonly label: string;
  readonly url: string;
}): ReactElement {
  const { t } = useLingui();
  const { device } = useServices();
  const openLink = (): void => {
    device
      .openUrl(url)
      .catch(() => showToast({ message: t`The link could not be opened.`, isError: true }));
  };
  return <Button role="link" variant="plain" label={label} onPress={openLink} />;
}

interface StoreLinksProps {
  readonly links: BillingLinks;
  readonly canManageSubscription: boolean;
}

export function StoreLinks({ links, canManageSubscription }: StoreLinksProps): ReactElement {
  const { t } = useLingui();
  return (
    <View>
      {canManageSubscription && (
        <ExternalLink label={t`Manage subscription`} url={links.manageSubscriptionUrl} />
      )}
      <View style={styles.legalLinks}>
        <ExternalLink label={t`Terms of use`} url={links.termsUrl} />
        <ExternalLink label={t`Privacy policy`} url={links.privacyUrl} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
