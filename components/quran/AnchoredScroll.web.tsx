import { Component } from 'react';
import { ScrollView } from 'react-native';

import type { AnchoredScrollProps } from './AnchoredScroll';

type Anchor = { child: Element; top: number } | null;

/** react-native-web has neither prop that phones use. Only a class sees the page before a change. */
export class AnchoredScroll extends Component<AnchoredScrollProps> {
  private get scroller() {
    return this.props.scrollRef.current?.getScrollableNode() as HTMLElement;
  }

  componentDidMount() {
    this.scroller.scrollTop = this.props.startOffset;
  }

  getSnapshotBeforeUpdate(): Anchor {
    const edge = this.scroller.getBoundingClientRect().top;
    const children = Array.from(this.scroller.firstElementChild?.children ?? []);
    const child = children.find((one) => one.getBoundingClientRect().bottom > edge);
    return child ? { child, top: this.topOf(child) } : null;
  }

  componentDidUpdate(_props: unknown, _state: unknown, anchor: Anchor) {
    // Zero where the browser has anchored by itself, which leaves a fling running.
    const moved = anchor ? this.topOf(anchor.child) - anchor.top : 0;
    if (Math.abs(moved) >= 1) this.scroller.scrollTop += moved;
  }

  private topOf(child: Element) {
    return child.getBoundingClientRect().top - this.scroller.getBoundingClientRect().top;
  }

  render() {
    const { scrollRef, startOffset, ...rest } = this.props;
    return <ScrollView ref={scrollRef} {...rest} />;
  }
}
