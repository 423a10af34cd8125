import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';

import { MAX_BACKUP_MEGABYTES } from '@/domain/backup/backup';
import type { BackupProblem } from '@/domain/backup/backup-error';
import { MAX_CUSTOM_ITEM_COUNT } from '@/domain/custom-items/limits';
import { MAX_REMINDER_COUNT } from '@/domain/reminders/reminder';
import { useLocalization } from '@/features/common/use-localization';
import { SAVE_FAILURE_MESSAGE } from '@/features/common/use-save-failure-handler';
import { announceMessage } from '@/ui/announce';
import { Notice } from '@/ui/notice';

export type BackupOutcome =
  | BackupProblem
  | { readonly kind: 'restoring' | 'exportFailed' | 'readFailed' | 'saveFailed' }
  | { readonly kind: 'restored'; readonly unknownCount: number };

function useOutcomeMessage(outcome: BackupOutcome): string {
  const { t, i18n } = useLingui();
  const { formatNumber } = useLocalization();
  switch (outcome.kind) {
    case 'restoring':
      return t`Restoring the backup…`;
    case 'restored': {
      const { unknownCount } = outcome;
      if (unknownCount === 0) return t`The backup was restored.`;
      const formattedCount = formatNumber(unknownCount);
      return t`The backup was restored, except for ${plural(unknownCount, {
        one: `${formattedCount} item that is`,
        other: `${formattedCount} items that are`,
      })} not in this edition.`;
    }
    case 'exportFailed':
      return t`The backup could not be made. Check your device’s free space and try again.`;
    case 'readFailed':
      return t`This file could not be opened. Copy it to this device and try again.`;
    case 'saveFailed':
      return i18n._(SAVE_FAILURE_MESSAGE);
    case 'tooLarge': {
      const limit = formatNumber(MAX_BACKUP_MEGABYTES);
      return t`This file is over ${limit} MB, too large for a backup.`;
    }
    case 'notUtf8':
      return t`This file is not a backup, or an editor saved it in an encoding other than UTF-8.`;
    case 'invalidJson':
      return t`This file is cut short or damaged. Try another copy of it.`;
    case 'foreign':
      return t`This file is not a backup made by this app.`;
    case 'newerVersion':
      return t`This backup was made by a newer version of the app. Update the app, then try again.`;
    case 'invalidField': {
      // A left-to-right isolate keeps the path's brackets in order inside an Arabic sentence.
      const path = `\u2066${outcome.path}\u2069`;
      return t`This backup is damaged at ${path}. Try another copy of it.`;
    }
    case 'tooManyCustomItems': {
      const [total, limit] = [formatNumber(outcome.count), formatNumber(MAX_CUSTOM_ITEM_COUNT)];
      return t`This backup would bring your own supplications to ${total}, and the limit is ${limit}. Delete some first.`;
    }
    case 'tooManyReminders': {
      const [total, limit] = [formatNumber(outcome.count), formatNumber(MAX_REMINDER_COUNT)];
      return t`This backup would bring your reminders to ${total}, and the limit is ${limit}. Delete some first.`;
    }
  }
}

/** Translated at render, since a restore can change the language. */
export function BackupNotice({ outcome }: { readonly outcome: BackupOutcome }): ReactElement {
  const { t } = useLingui();
  const outcomeMessage = useOutcomeMessage(outcome);
  const hasFailed = outcome.kind !== 'restoring' && outcome.kind !== 'restored';
  const hasRestoreFailed = hasFailed && outcome.kind !== 'exportFailed';
  const message = hasRestoreFailed
    ? `${outcomeMessage} ${t`Nothing was changed.`}`
    : outcomeMessage;
  useEffect(() => announceMessage(message), [message]);
  return <Notice isWarning={hasFailed} message={message} testID="backup-notice" />;
}
