import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import { listSuggestedSets } from '@/domain/reminders/suggestions';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useObservable } from '@/features/common/use-observable';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Incremental } from '@/ui/incremental';
import { Page } from '@/ui/page';
import { runAfterPaint } from '@/ui/run-after-paint';
import { Section } from '@/ui/section';
import { preloadSheet } from '@/ui/sheet';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { DeliveryHints } from './delivery-hints';
import { PermissionBanner } from './permission-banner';
import { ReminderEditor } from './reminder-editor';
import { ReminderRow } from './reminder-row';
import { SuggestionButton } from './suggestion-button';

const ROWS_PER_SCREEN = 7;

function preloadEditor(): void {
  // A failed load is retried, and reported, when the editor needs it.
  void Promise.allSettled([
    preloadSheet(),
    import('@/domain/validators').then((validators) => validators.warmUpDraftValidation()),
  ]);
}

export function RemindersScreen(): ReactElement {
  const { t } = useLingui();
  const reminders = useObservable(useServices().reminders.all);
  const [editor, setEditor] = useState<{ reminder: Reminder | null } | null>(null);
  useEffect(() => runAfterPaint(preloadEditor), []);
  const suggestions = listSuggestedSets(reminders).map((setId) => (
    <SuggestionButton key={setId} setId={setId} />
  ));
  return (
    <Screen kind="tab" title={t`Reminders`}>
      <Page>
        <PermissionBanner />
        {reminders.length === 0 && (
          <EmptyState
            icon="Bell"
            title={t`No reminders yet`}
            message={t`Choose one, or add your own.`}
          >
            {suggestions}
          </EmptyState>
        )}
        <Incremental initialCount={ROWS_PER_SCREEN} batchSize={ROWS_PER_SCREEN}>
          {reminders.map((reminder) => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              onPress={() => setEditor({ reminder })}
            />
          ))}
        </Incremental>
        {reminders.length > 0 && suggestions.length > 0 && (
          <Section title={t`Suggestions`}>
            <View style={styles.suggestions}>{suggestions}</View>
          </Section>
        )}
        <DeliveryHints />
      </Page>
      <BottomBar>
        <Button
          icon="Plus"
          label={t`Add`}
          onPress={() => setEditor({ reminder: null })}
          style={styles.addButton}
          testID="reminder-add"
        />
      </BottomBar>
      {editor && <ReminderEditor reminder={editor.reminder} onClose={() => setEditor(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  suggestions: { gap: SPACE.sm, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.xs },
  addButton: { flex: 1 },
});
