import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useDateFormatter } from '@/features/common/use-date-formatter';
import { useLocalization } from '@/features/common/use-localization';
import type { ValidatedBackup } from '@/services/backup/backup-service';
import { Confirm } from '@/ui/confirm';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

interface BackupConfirmProps {
  readonly backup: ValidatedBackup;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

export function BackupConfirm({ backup, onConfirm, onClose }: BackupConfirmProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatNumber } = useLocalization();
  const { formatDate } = useDateFormatter();
  const { createdOn, data, unknownCount } = backup;
  const date = formatDate(createdOn);
  const contents = [
    { label: t`Favourites`, count: data.favourites.length },
    { label: t`My supplications`, count: data.customItems.length },
    { label: t`My daily set`, count: data.personalSet.length },
    { label: t`Pinned chapters`, count: data.pinnedChapters.length },
    { label: t`Reminders`, count: data.reminders.length },
    { label: t`Days of practice`, count: data.practiceDays.length },
    { label: t`Not in this edition`, count: unknownCount },
  ].filter(({ count }) => count > 0);

  return (
    <Confirm
      title={t`Restore this backup?`}
      message={t`Made on ${date}`}
      confirmLabel={t`Restore`}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <View>
        {contents.map(({ label, count }) => (
          <View key={label} accessible style={styles.row}>
            <Text style={styles.label}>{label}</Text>
            <Text variant="label">{formatNumber(count)}</Text>
          </View>
        ))}
      </View>
      <Text variant="caption" tone="muted">
        {t`Its settings will be applied. Nothing on this device will be deleted.`}
      </Text>
    </Confirm>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  label: { flex: 1 },
}));
