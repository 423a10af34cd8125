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
}

export function ReciteBar({ view, recitation }: ReciteBarProps): ReactElement | null {
  const { t } = useLingui();
  if (!recitation.steps.some(({ item }) => isCountable(item))) return null;
  return (
    <BottomBar>
      <Button label={t`Recite`} onPress={() => navigateToRecitation(view)} style={{ flex: 1 }} />
      <StartAgainButton recitation={recitation} />
    </BottomBar>
  );
}
