import { Component, type ReactElement, type ReactNode } from 'react';

import { dismissToIndex, navigateToIndex } from '@/features/common/navigation';

import { UnexpectedFailure } from './unexpected-failure';

interface ErrorBoundaryProps {
  /** Omitted around the router itself, which cannot navigate once it has failed. */
  readonly onOpenIndex?: () => void;
  /** For content that the reader would not miss: a failure then shows nothing. */
  readonly isSilent?: boolean;
  readonly children: ReactNode;
}

interface ErrorBoundaryState {
  readonly hasFailed: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    if (this.props.isSilent) return null;
    return (
      <UnexpectedFailure
        onRetry={() => this.setState({ hasFailed: false })}
        onOpenIndex={this.props.onOpenIndex}
      />
    );
  }
}

/** A navigator's `screenLayout`: an error in one screen leaves the others running. */
export function renderScreenInBoundary({ children }: ErrorBoundaryProps): ReactElement {
  return <ErrorBoundary onOpenIndex={dismissToIndex}>{children}</ErrorBoundary>;
}

export function renderTabInBoundary({ children }: ErrorBoundaryProps): ReactElement {
  return <ErrorBoundary onOpenIndex={navigateToIndex}>{children}</ErrorBoundary>;
}
