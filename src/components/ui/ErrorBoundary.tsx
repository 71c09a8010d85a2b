import { Component, type ReactNode } from 'react';
import { reportBug } from '../../utils/device/reportBug';

interface Props {
  /** Drawn in place of children that threw. `remount` mounts them afresh. */
  fallback: (remount: () => void) => ReactNode;
  /** In place of reporting it as a bug. */
  onError?: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error): void {
    (this.props.onError ?? reportBug)(error);
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.hasFailed ? fallback(() => this.setState({ hasFailed: false })) : children;
  }
}
