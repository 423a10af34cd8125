import { type ReactElement, type ReactNode, useState } from 'react';

import type { Recitation } from '@/domain/practice/recitation';
import { ReadingScreen } from '@/features/common/reading-screen';
import { StartAgainButton } from '@/features/common/start-again-button';

import { GuidedRecitation } from './guided-recitation';

interface RecitationFrameProps {
  readonly title: string;
  readonly recitation: Recitation;
  readonly header?: ReactNode;
}

export function RecitationFrame({ title, recitation, header }: RecitationFrameProps): ReactElement {
  const [restartCount, setRestartCount] = useState(0);
  return (
    <ReadingScreen
      title={title}
      actions={
        <StartAgainButton
          recitation={recitation}
          onRestart={() => setRestartCount(restartCount + 1)}
        />
      }
    >
      <GuidedRecitation
        key={`${recitation.key}/${restartCount}`}
        recitation={recitation}
        header={header}
      />
    </ReadingScreen>
  );
}
