import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { createContext, type ReactElement, use, useState } from 'react';
import { Animated, type CellRendererProps, StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { navigateBack } from '@/features/common/navigation';
import { Screen } from '@/features/common/screen';
import { useServices } from '@/features/common/services-context';
import { useLocalization } from '@/features/common/use-localization';
import { useObservable } from '@/features/common/use-observable';
import { useSaveFailureHandler } from '@/features/common/use-save-failure-handler';
import { announceMessage } from '@/ui/announce';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { PageList } from '@/ui/page-list';

import { ReorderRow } from './reorder-row';
import { useDragReorder } from './use-drag-reorder';

const DraggedIndexContext = createContext<number | undefined>(undefined);

/** Draws the dragged row above its siblings. */
function ListCell({ index, style, onLayout, children }: CellRendererProps<Item>): ReactElement {
  const zIndex = index === use(DraggedIndexContext) ? 1 : 0;
  return (
    <View onLayout={onLayout} style={[style, { zIndex }]}>
      {children}
    </View>
  );
}

export function ReorderScreen(): ReactElement {
  const { t } = useLingui();
  const { personalSet } = useServices();
  const { formatNumber } = useLocalization();
  const handleSaveFailure = useSaveFailureHandler();
  const items = useObservable(personalSet.items);
  const [rowHeight, setRowHeight] = useState(0);

  const moveItem = (item: Item, index: number): Promise<void> => {
    const position = formatNumber(index + 1);
    const total = formatNumber(items.length);
    return personalSet
      .moveItem(item.id, index)
      .then(() => announceMessage(t`Moved to ${position} of ${total}`), handleSaveFailure);
  };
  const { displayedRows, drag, getOffset, getHandleProps } = useDragReorder(
    items,
    rowHeight,
    moveItem,
  );

  if (items.length === 0) return <Redirect href="/my-set" />;
  return (
    <Screen title={t`Reorder my set`}>
      <DraggedIndexContext value={drag?.fromIndex}>
        <PageList
          data={displayedRows}
          scrollEnabled={!drag}
          CellRendererComponent={ListCell}
          renderItem={({ item, index }) => (
            <Animated.View
              onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
              style={{ transform: [{ translateY: getOffset(index) }] }}
            >
              <ReorderRow
                item={item}
                index={index}
                isLast={index === items.length - 1}
                isDragged={index === drag?.fromIndex}
                handleProps={getHandleProps(item, index)}
                onMove={(toIndex) => void moveItem(item, toIndex)}
              />
            </Animated.View>
          )}
        />
      </DraggedIndexContext>
      <BottomBar>
        <Button label={t`Done`} onPress={navigateBack} style={styles.button} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
