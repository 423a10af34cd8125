import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/features/common/services-context';
import { useSelector } from '@/features/common/use-observable';
import { AlertText } from '@/ui/alert-text';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function PermissionBanner(): ReactElement | null {
  const { t } = useLingui();
  const { reminders, reminderSync } = useServices();
  const permission = useSelector(reminderSync.report, (report) => report?.permission);
  const hasEnabledReminder = useSelector(reminders.all, (all) =>
    all.some(({ enabled }) => enabled),
  );
  const [showsDirections, setShowsDirections] = useState(false);
  const canRequest = permission === 'requestable' && hasEnabledReminder;
  if (permission !== 'denied' && !canRequest) return null;

  const { openSettings } = reminders.notifier;
  const directions = openSettings
    ? t`Open your phone’s Settings, find this app, and allow its notifications.`
    : t`A page cannot open the browser’s settings. Press the icon beside the address, then allow Notifications for this site. On an iPhone, add the app to the Home Screen first.`;
  const handleOpenSettings = (): void => {
    if (openSettings) openSettings().catch(() => setShowsDirections(true));
    else setShowsDirections(true);
  };
  return (
    <Notice
      isWarning
      message={t`Notifications are not allowed for this app. Your reminders are kept, and will arrive once you allow them.`}
      testID="permission-banner"
    >
      {canRequest && (
        <Button label={t`Allow notifications`} onPress={() => void reminders.requestPermission()} />
      )}
      <Button variant="secondary" label={t`Open settings`} onPress={handleOpenSettings} />
      {showsDirections && <AlertText variant="caption" message={directions} />}
    </Notice>
  );
}
