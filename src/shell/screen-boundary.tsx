import { Component, type ReactElement, type ReactNode } from 'react';

import { navigateToIndex } from '@/features/common/navigation';

import { UnexpectedFailure } from './unexpected-failure';

interface ScreenBoundaryProps {
  readonly children: ReactNode;
}

interface ScreenBoundaryState {
  readonly hasFailed: boolean;
}

class ScreenBoundary extends Component<ScreenBoundaryProps, ScreenBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ScreenBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <UnexpectedFailure
        onRetry={() => this.setState({ hasFailed: false })}
        onOpenIndex={navigateToIndex}
      />
    );
  }
}

/** A navigator's `screenLayout`: an error in one screen leaves the others running. */
export function renderInBoundary({ children }: ScreenBoundaryProps): ReactElement {
  return <ScreenBoundary>{children}</ScreenBoundary>;
}
