import { useLingui } from '@lingui/react/macro';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Item } from '@/domain/book/item';
import { PICTURE_WIDTH } from '@/domain/sharing/picture-layout';
import { detectLanguage } from '@/domain/text/script';
import { APP_NAME } from '@/features/common/names';
import { Passage } from '@/features/common/passage';
import { useServices } from '@/features/common/services-context';
import { useItemLabels } from '@/features/common/use-item-labels';
import { useLocalization } from '@/features/common/use-localization';
import { Ornament } from '@/ui/ornament';
import { Text, type TextProps } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';

interface PictureCardProps extends Pick<ViewProps, 'onLayout'> {
  readonly item: Item;
  readonly fontSize: number;
  readonly ref: Ref<View>;
}

/** Ignores the system's text scale, since the picture is read on other devices. */
function CardLine({ text, ...props }: TextProps & { readonly text: string }): ReactElement {
  const language = detectLanguage(text, useLocalization().language);
  return (
    <Text {...props} align="center" language={language} allowFontScaling={false}>
      {text}
    </Text>
  );
}

/** The picture itself. It grows with its text, so it never cuts any. */
export function PictureCard({ item, fontSize, ...props }: PictureCardProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { formatNumber, getChapterTitle } = useLocalization();
  const { name, sources } = useItemLabels(item);
  const chapter = useServices().library.getChapter(item.chapterId);
  return (
    <View {...props} collapsable={false} style={styles.card} testID="picture-card">
      <View style={styles.outerFrame}>
        <View style={styles.innerFrame}>
          {chapter && <CardLine text={getChapterTitle(chapter)} variant="heading" tone="accent" />}
          {name !== undefined && (
            <CardLine text={name} variant={chapter ? 'body' : 'heading'} tone="accent" />
          )}
          <View style={styles.passage}>
            <Passage item={item} fontSize={fontSize} align="center" />
            {item.repeat > 1 && (
              <CardLine text={`×${formatNumber(item.repeat)}`} variant="heading" tone="accent" />
            )}
          </View>
          <Ornament />
          <View style={styles.sources}>
            {sources.map((source) => (
              <CardLine key={source} text={source} tone="muted" />
            ))}
          </View>
          {/* The book's name must never appear under a text that is not from it. */}
          <CardLine
            text={chapter ? i18n._(APP_NAME) : t`A personal supplication`}
            variant="label"
            tone="accent"
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: PICTURE_WIDTH,
    minHeight: PICTURE_WIDTH,
    padding: SPACE.lg,
    backgroundColor: colors.paper,
  },
  outerFrame: { flexGrow: 1, padding: SPACE.xs, borderWidth: 2, borderColor: colors.accent },
  innerFrame: { flexGrow: 1, padding: SPACE.xl, borderWidth: 1, borderColor: colors.rule },
  passage: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.lg },
  sources: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
}));
