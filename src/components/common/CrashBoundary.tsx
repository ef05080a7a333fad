import { Component, type PropsWithChildren } from 'react';
import { FatalError } from './FatalError';

interface State {
  crash: { error: unknown } | null;
}

export class CrashBoundary extends Component<PropsWithChildren, State> {
  override state: State = { crash: null };

  static getDerivedStateFromError = (error: unknown): State => ({ crash: { error } });

  override render() {
    const { crash } = this.state;
    return crash ? (
      <FatalError kind="crash" error={crash.error} onRetry={() => this.setState({ crash: null })} />
    ) : (
      this.props.children
    );
  }
}
