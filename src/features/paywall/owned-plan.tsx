import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Purchase } from '@/domain/billing/entitlement';
import type { BillingLinks } from '@/domain/ports/billing';
import { getZonedTime } from '@/domain/time/zoned-time';
import { navigateBack } from '@/features/common/navigation';
import { useServices } from '@/features/common/services-context';
import { useDateFormatter } from '@/features/common/use-date-formatter';
import { useSelector } from '@/features/common/use-observable';
import { OUTCOME_MESSAGES } from '@/features/common/use-store-request';
import { AlertText } from '@/ui/alert-text';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { Text } from '@/ui/text';

import { PLAN_TEXTS } from './plan-texts';
import { StoreLinks } from './store-links';

function ExpiryDate({ expiresAt }: { readonly expiresAt: number }): ReactElement {
  const { t } = useLingui();
  const { formatDate } = useDateFormatter();
  const timeZone = useSelector(useServices().time.moment, (moment) => moment.timeZone);
  const date = formatDate(getZonedTime(expiresAt, timeZone).day);
  return <Text tone="muted" align="center">{t`Paid until ${date}`}</Text>;
}

interface OwnedPlanProps extends Purchase {
  readonly links: BillingLinks;
}

export function OwnedPlan({ plan, expiresAt, links }: OwnedPlanProps): ReactElement {
  const { t } = useLingui();
  const planName = t(PLAN_TEXTS[plan].name);
  return (
    <>
      <Page>
        <EmptyState icon="CircleCheck">
          <AlertText variant="title" align="center" message={t(OUTCOME_MESSAGES.owned)} />
          <Text align="center">{t`Your plan: ${planName}`}</Text>
          {expiresAt !== null && <ExpiryDate expiresAt={expiresAt} />}
        </EmptyState>
        <StoreLinks links={links} canManageSubscription={plan !== 'lifetime'} />
      </Page>
      <BottomBar>
        <Button label={t`Done`} onPress={navigateBack} style={{ flex: 1 }} />
      </BottomBar>
    </>
  );
}
