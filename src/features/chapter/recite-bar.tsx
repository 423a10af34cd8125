import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { isCountable } from '@/domain/practice/completion';
import type { ChapterView } from '@/domain/practice/daily-set';
import type { Recitation } from '@/domain/practice/recitation';
import { navigateToRecitation } from '@/features/common/navigation';
import { StartAgainButton } from '@/features/common/start-again-button';
import { BottomBar } from '@/ui/bottom-bar';
import { Button } from '@/ui/button';

interface ReciteBarProps {
  readonly view: ChapterView;
  readonly recitation: Recitation;
  /** Renders only the buttons, for the screen's top bar. */
  readonly isInline?: boolean;
}

export function ReciteBar({
  view,
  recitation,
  isInline = false,
}: ReciteBarProps): ReactElement | null {
  const { t } = useLingui();
  if (!recitation.steps.some(({ item }) => isCountable(item))) return null;
  const buttons = (
    <>
      <Button
        label={t`Recite`}
        onPress={() => navigateToRecitation(view)}
        style={!isInline && { flex: 1 }}
      />
      <StartAgainButton recitation={recitation} />
    </>
  );
  return isInline ? buttons : <BottomBar>{buttons}</BottomBar>;
}
