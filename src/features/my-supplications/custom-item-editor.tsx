import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { CustomItem } from '@/domain/custom-items/custom-item';
import { navigateBack } from '@/features/common/navigation';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { Page } from '@/ui/page';
import { TextField } from '@/ui/text-field';
import { hideToast } from '@/ui/toast';
import { PAGE_MARGIN, SPACE } from '@/ui/tokens';

import { DiscardGuard } from './discard-guard';
import { useCustomItemForm } from './use-custom-item-form';

// A fixed height keeps the field's error in view above the keyboard, however long the text is.
const TEXT_HEIGHT_RATIO = 0.26;

/** Edits `item`, or adds a new item if it is undefined. */
export function CustomItemEditor({ item }: { readonly item?: CustomItem }): ReactElement {
  const { t } = useLingui();
  const { customItems } = useServices();
  const handleSaveFailure = useSaveFailureHandler();
  const { isChanged, getFieldProps, validateForm } = useCustomItemForm(item);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>('editing');
  const textHeight = useWindowDimensions().height * TEXT_HEIGHT_RATIO;

  // In an effect, so that the guard has been released before the screen is removed.
  useEffect(() => {
    if (status === 'saved') navigateBack();
  }, [status]);

  const saveItem = async (): Promise<void> => {
    const values = validateForm();
    if (!values) return;
    hideToast();
    setStatus('saving');
    try {
      await (item ? customItems.updateItem(item.id, values) : customItems.addItem(values));
      setStatus('saved');
    } catch (error) {
      setStatus('editing');
      handleSaveFailure(error);
    }
  };

  return (
    <Screen title={item ? t`Edit supplication` : t`New supplication`} kind="modal">
      <Page>
        <View style={styles.fields}>
          <TextField
            {...getFieldProps('text')}
            label={t`Words of the supplication`}
            multiline
            autoCorrect={false}
            autoFocus={!item}
            style={[styles.text, { height: textHeight }]}
          />
          <TextField
            {...getFieldProps('repeat')}
            label={t`Times to repeat`}
            inputMode="numeric"
            selectTextOnFocus
          />
          <TextField {...getFieldProps('title')} label={t`Title (optional)`} />
          <TextField {...getFieldProps('source')} label={t`Source (optional)`} />
        </View>
      </Page>
      <BottomBar>
        <Button
          label={t`Save`}
          disabled={status !== 'editing'}
          onPress={() => void saveItem()}
          style={styles.button}
          testID="save-custom-item"
        />
      </BottomBar>
      <DiscardGuard hasUnsavedInput={isChanged && status !== 'saved'} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.lg, paddingHorizontal: PAGE_MARGIN, paddingTop: SPACE.sm },
  text: { fontSize: 20, lineHeight: 38 },
  button: { flex: 1 },
});
