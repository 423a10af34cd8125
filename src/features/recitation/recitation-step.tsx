import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { isCountable } from '@/domain/practice/completion';
import { CountPad } from '@/features/common/count-pad';
import { CountingLayout } from '@/features/common/counting-layout';
import { RecitedItem } from '@/features/common/recited-item';
import { Button } from '@/ui/button';
import { COLUMN_STYLE, PAGE_MARGIN } from '@/ui/tokens';
import { ToolButton } from '@/ui/tool-button';

import { BackwardTools } from './backward-tools';
import type { RecitationControls } from './use-recitation-controls';
import { useStepAnnouncement } from './use-step-announcement';

const RING_SIZE = 108;

interface RecitationStepProps {
  readonly item: Item;
  readonly count: number;
  readonly controls: RecitationControls;
  readonly header: ReactNode;
}

export function RecitationStep({
  item,
  count,
  controls,
  header,
}: RecitationStepProps): ReactElement {
  const { t } = useLingui();
  useStepAnnouncement(item);

  const pad = isCountable(item) ? (
    <CountPad count={count} target={item.repeat} ringSize={RING_SIZE} onTap={controls.handleTap} />
  ) : (
    <View style={styles.guidancePad}>
      <Button variant="secondary" label={t`Continue`} onPress={controls.handleTap} />
    </View>
  );
  return (
    <CountingLayout
      text={<RecitedItem item={item} onPress={controls.handleTap} header={header} />}
      pad={pad}
    >
      <BackwardTools controls={controls} />
      <ToolButton
        icon="ChevronRight"
        isDirectional
        label={isCountable(item) && count < item.repeat ? t`Skip` : t`Next`}
        onPress={controls.showNext}
      />
    </CountingLayout>
  );
}

const styles = StyleSheet.create({
  guidancePad: { ...COLUMN_STYLE, flexGrow: 1, justifyContent: 'center', padding: PAGE_MARGIN },
});
