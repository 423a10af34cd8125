import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import { detectLanguage } from '@/domain/text/script';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { memoizeControl } from '@/ui/memoize-control';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DeliveryStatus } from './delivery-status';
import { useReminderText } from './use-reminder-text';

interface ReminderRowProps {
  readonly reminder: Reminder;
  readonly onPress: () => void;
}

export const ReminderRow = memoizeControl(function ReminderRow({
  reminder,
  onPress,
}: ReminderRowProps): ReactElement {
  const styles = useStyles();
  const { reminders } = useServices();
  const { language } = useLocalization();
  const { formatTiming, formatDays } = useReminderText();
  const handleSaveFailure = useSaveFailureHandler();
  const { id, label, enabled } = reminder;
  const tone = enabled ? 'ink' : 'muted';
  const setEnabled = (value: boolean): void => {
    reminders.updateReminder(id, { enabled: value }).catch(handleSaveFailure);
  };
  return (
    <View style={styles.row} testID="reminder-row">
      <Touchable onPress={onPress} style={styles.summary}>
        <Text variant="heading" tone={tone} language={detectLanguage(label, language)}>
          {label}
        </Text>
        <Text variant="caption" tone={tone}>
          {formatTiming(reminder)} – {formatDays(reminder.days)}
        </Text>
        <DeliveryStatus reminder={reminder} />
      </Touchable>
      <Switch label={label} value={enabled} onChange={setEnabled} />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: PAGE_MARGIN,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  summary: { flex: 1, gap: 2, padding: SPACE.md, paddingStart: PAGE_MARGIN },
}));
