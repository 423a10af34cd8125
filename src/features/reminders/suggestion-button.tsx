import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { createSuggestion, type SuggestedSetId } from '@/domain/reminders/suggestions';
import { DAILY_SET_NAMES } from '@/features/common/names';
import { useServices } from '@/features/common/services-context';
import { useSelector } from '@/features/common/use-observable';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { createStyles, useTheme } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';

import { useReminderText } from './use-reminder-text';

const ICONS = { morning: 'Sunrise', evening: 'Sunset', sleep: 'Moon' } as const;

/** Adds an every-day reminder for a daily set in one tap. */
export function SuggestionButton({ setId }: { readonly setId: SuggestedSetId }): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const { reminders, time } = useServices();
  const { formatTiming } = useReminderText();
  const handleSaveFailure = useSaveFailureHandler();
  const hasPrayerTimes = useSelector(time.moment, ({ schedule }) => schedule.hasPrayerTimes);
  const [isSaving, setIsSaving] = useState(false);
  const label = t(DAILY_SET_NAMES[setId]);
  const suggestion = createSuggestion(setId, label, hasPrayerTimes);
  const timing = formatTiming(suggestion);

  const addSuggestion = (): void => {
    setIsSaving(true);
    reminders.addReminder(suggestion).catch((error: unknown) => {
      setIsSaving(false);
      handleSaveFailure(error);
    });
  };
  return (
    <Row
      icon={ICONS[setId]}
      title={label}
      description={timing}
      aria-label={t`Remind me: ${label}, ${timing}`}
      accessory={!hasLargeText && <Icon icon="Plus" tone="accent" size={20} />}
      disabled={isSaving}
      onPress={addSuggestion}
      style={styles.button}
      testID={`reminder-suggestion-${setId}`}
    />
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.rule,
  },
}));
