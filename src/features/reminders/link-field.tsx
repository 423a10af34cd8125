import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ReminderLink } from '@/domain/reminders/reminder-link';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { createStyles } from '@/ui/theme';
import { PAGE_MARGIN } from '@/ui/tokens';

import { LinkPicker } from './link-picker';
import { useReminderText } from './use-reminder-text';

interface LinkFieldProps {
  readonly link: ReminderLink;
  readonly onChange: (link: ReminderLink) => void;
}

export function LinkField({ link, onChange }: LinkFieldProps): ReactElement {
  const { t } = useLingui();
  const styles = useStyles();
  const { formatLink } = useReminderText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };
  const selectLink = (selectedLink: ReminderLink): void => {
    setIsPickerOpen(false);
    onChange(selectedLink);
  };
  return (
    <>
      <Row
        icon="BookOpen"
        title={t`Linked chapter`}
        description={formatLink(link)}
        onPress={openPicker}
        style={styles.row}
        testID="reminder-link"
      />
      {isPickerOpen && (
        <Sheet title={t`Choose a chapter`} isFullHeight onClose={() => setIsPickerOpen(false)}>
          <LinkPicker onSelect={selectLink} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    marginHorizontal: -PAGE_MARGIN,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
