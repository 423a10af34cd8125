import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { getUnfinishedItems } from '@/domain/practice/completion';
import type { Progress } from '@/domain/practice/recitation';
import { navigateBack } from '@/features/common/navigation';
import { BottomBar } from '@/ui/bottom-bar';
import { EmptyState } from '@/ui/empty-state';
import { Ornament } from '@/ui/ornament';
import { Page } from '@/ui/page';
import { ToolButton } from '@/ui/tool-button';

import { BackwardTools } from './backward-tools';
import { UnfinishedItems } from './unfinished-items';
import type { RecitationControls } from './use-recitation-controls';

interface RecitationEndProps {
  readonly progress: Progress;
  readonly controls: RecitationControls;
  readonly header: ReactNode;
}

/** The last page. No button lies where the count pad was, since a stray tap may still arrive. */
export function RecitationEnd({ progress, controls, header }: RecitationEndProps): ReactElement {
  const { t } = useLingui();
  const { items, counts, isComplete } = progress;
  const unfinishedItems = getUnfinishedItems(items, counts);
  return (
    <>
      <Page>
        {header}
        {unfinishedItems.length > 0 ? (
          <UnfinishedItems
            items={unfinishedItems}
            counts={counts}
            onSelect={(item) => controls.showStep(items.indexOf(item))}
          />
        ) : (
          <EmptyState
            icon={isComplete ? 'CircleCheck' : 'BookOpen'}
            title={isComplete ? t`Set completed` : t`You have reached the end`}
          >
            <Ornament />
          </EmptyState>
        )}
      </Page>
      <BottomBar>
        <BackwardTools controls={controls} />
        <ToolButton icon="Check" label={t`Finish`} onPress={navigateBack} />
      </BottomBar>
    </>
  );
}
