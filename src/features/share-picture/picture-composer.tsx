import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type View } from 'react-native';

import type { Item } from '@/domain/book/item';
import { getNextLayout, INITIAL_PICTURE_LAYOUT } from '@/domain/sharing/picture-layout';
import { useServices } from '@/features/common/services-context';
import { useItemSharing } from '@/features/common/use-item-sharing';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Page } from '@/ui/page';
import { showToast } from '@/ui/toast';

import { PictureCard } from './picture-card';
import { PicturePreview } from './picture-preview';

export function PictureComposer({ item }: { readonly item: Item }): ReactElement {
  const { t } = useLingui();
  const { pictureSharing } = useServices();
  const { shareText } = useItemSharing(item);
  const cardRef = useRef<View>(null);
  const [layout, setLayout] = useState(INITIAL_PICTURE_LAYOUT);
  const [isSharing, setIsSharing] = useState(false);
  const { status, fontSize } = layout;

  const sharePicture = async (): Promise<void> => {
    if (!cardRef.current || isSharing) return;
    setIsSharing(true);
    try {
      const outcome = await pictureSharing.sharePicture(cardRef.current, `supplication-${item.id}`);
      if (outcome === 'downloaded')
        showToast({ message: t`The picture was sent to your downloads` });
    } catch (error) {
      console.error(error);
      showToast({
        message: t`The picture could not be shared.`,
        isError: true,
        action: { label: t`Share as text`, onPress: shareText },
      });
    }
    setIsSharing(false);
  };

  if (status === 'tooLong') {
    return (
      <Page>
        <EmptyState
          icon="ImageOff"
          title={t`Too long for a picture`}
          message={t`The words would be too small to read. Share them as text instead, with nothing left out.`}
        >
          <Button icon="Share2" label={t`Share as text`} onPress={shareText} />
        </EmptyState>
      </Page>
    );
  }

  return (
    <>
      <Page tabIndex={0} role="group" aria-label={t`Preview`} contentContainerStyle={styles.page}>
        <PicturePreview layout={layout}>
          {/* The key forces onLayout, even if two font sizes give the same height. */}
          <PictureCard
            key={fontSize}
            ref={cardRef}
            item={item}
            fontSize={fontSize}
            onLayout={({ nativeEvent }) =>
              setLayout(getNextLayout(fontSize, nativeEvent.layout.height))
            }
          />
        </PicturePreview>
      </Page>
      <BottomBar>
        <Button
          icon="Share2"
          label={isSharing ? t`Preparing the picture…` : t`Share picture`}
          disabled={status !== 'fitted'}
          aria-busy={isSharing}
          onPress={() => void sharePicture()}
          style={styles.button}
          testID="share-picture"
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ page: { justifyContent: 'center' }, button: { flex: 1 } });
