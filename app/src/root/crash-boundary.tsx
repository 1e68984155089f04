import { Component, type ReactNode } from 'react';
import { deferred } from '@/navigation/deferred';

const CrashScreen = deferred((features) => features.CrashScreen);

interface State {
  crash?: { error: unknown };
}

export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashScreen error={crash.error} retry={() => this.setState({ crash: undefined })} />;
  }
}
