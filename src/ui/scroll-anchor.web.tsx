import { Component, createRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ScrollAnchorProps } from './scroll-anchor-props';

/**
 * Replaces `maintainVisibleContentPosition`, which react-native-web lacks. It is a class because no
 * hook can measure the DOM just before a commit.
 */
export class ScrollAnchor extends Component<ScrollAnchorProps> {
  private readonly markerRef = createRef<HTMLDivElement>();

  override getSnapshotBeforeUpdate(): number {
    return this.measureTop();
  }

  override componentDidUpdate(_props: unknown, _state: unknown, previousTop: number): void {
    const page = this.props.pageRef.current?.getScrollableNode() as HTMLElement | undefined;
    const shift = this.measureTop() - previousTop;
    if (shift !== 0) page?.scrollBy(0, shift);
  }

  override render(): ReactElement {
    return (
      <View style={this.props.style}>
        <div ref={this.markerRef} />
        {this.props.children}
      </View>
    );
  }

  private measureTop(): number {
    return this.markerRef.current?.getBoundingClientRect().top ?? 0;
  }
}
