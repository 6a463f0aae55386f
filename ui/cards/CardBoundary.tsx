import { Component, type ReactNode } from 'react';
import { Text } from '@/ui/primitives/Text';

interface BoundaryProps {
  /** The card is tried again when this changes. */
  resetKey: unknown;
  children: ReactNode;
}

/** Keeps one card's crash inside that card. */
export class CardBoundary extends Component<BoundaryProps> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidUpdate(before: BoundaryProps) {
    if (this.state.crashed && before.resetKey !== this.props.resetKey) this.setState({ crashed: false });
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Text variant="small" tone="muted">
        This card couldn’t be drawn. Petrel will try again in a minute.
      </Text>
    );
  }
}
