import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

type State = { hasError: boolean };

/** Replaces `children` with the recovery screen when one of them throws during a render or an effect. */
export class RenderErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
