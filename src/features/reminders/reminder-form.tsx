import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { detectLanguage } from '@/domain/text/script';
import { useLocalization } from '@/features/common/use-localization';
import { Button } from '@/ui/button';
import { Confirm } from '@/ui/confirm';
import { FieldError } from '@/ui/field-error';
import { TextField } from '@/ui/text-field';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { DaysField } from './days-field';
import { LinkField } from './link-field';
import { TimingFields } from './timing-fields';
import { type ReminderFormProps, useReminderForm } from './use-reminder-form';

export function ReminderForm(props: ReminderFormProps): ReactElement {
  const { t } = useLingui();
  const { language } = useLocalization();
  const form = useReminderForm(props);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { draft, updateDraft, getFieldError } = form;
  return (
    <View style={styles.form}>
      <TextField
        label={t`Label`}
        value={draft.label}
        language={detectLanguage(draft.label, language)}
        onChangeText={(label) => updateDraft({ label })}
        error={getFieldError('label')}
        enterKeyHint="done"
        testID="reminder-label"
      />
      <TimingFields form={form} />
      <DaysField
        days={draft.days}
        error={getFieldError('days')}
        onChange={(days) => updateDraft({ days })}
      />
      <LinkField link={draft} onChange={updateDraft} />
      <FieldError message={form.formError} />
      <View style={styles.buttons}>
        {props.reminder && (
          <Button variant="danger" label={t`Delete`} onPress={() => setIsConfirmingDelete(true)} />
        )}
        <Button
          label={t`Save`}
          onPress={form.saveReminder}
          style={styles.saveButton}
          testID="reminder-save"
        />
      </View>
      {isConfirmingDelete && (
        <Confirm
          title={t`Delete this reminder?`}
          confirmLabel={t`Delete`}
          isDestructive
          onConfirm={form.deleteReminder}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.lg, paddingHorizontal: PAGE_MARGIN },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  saveButton: { flexGrow: 1 },
});
