import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FullScreenMessage } from '@/components/FullScreenMessage';
import { redactError } from '@/core/redactError';
import type { Services } from '@/services/services';
import { subscribeToUncaughtErrors } from '@/services/uncaughtErrors';

type CrashBoundaryProps = PropsWithChildren<Pick<Services, 'reportCrash'>>;

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Shows a recovery screen after a rendering error or an uncaught one, and reports it redacted. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  state: CrashBoundaryState = { hasCrashed: false };

  private unsubscribe?: () => void;

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidMount(): void {
    this.unsubscribe = subscribeToUncaughtErrors((error) => {
      this.setState({ hasCrashed: true });
      this.componentDidCatch(error);
    });
  }

  componentWillUnmount(): void {
    this.unsubscribe?.();
  }

  componentDidCatch(error: unknown): void {
    hideSplashScreen();
    this.props.reportCrash?.(redactError(error));
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <FullScreenMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Everything you saved is still on this device, and your challenges are still counting."
        action={{ label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) }}
      />
    );
  }
}
