import { Component, type ReactNode } from 'react';

interface Props {
  fallback(retry: () => void): ReactNode;
  children: ReactNode;
}

/** An error boundary. Without one, an error in drawing closes the app. */
export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    const { fallback, children } = this.props;
    return this.state.hasCrashed ? fallback(() => this.setState({ hasCrashed: false })) : children;
  }
}
