import { Component, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { IconTile } from '../../components/IconTile';
import { MessagePage } from '../../components/MessagePage';
import type { LaunchStore } from '../../stores/LaunchStore';
import { FullScreenFrame } from './FullScreenFrame';

interface CrashBoundaryProps {
  readonly launch: LaunchStore;
  readonly children: ReactNode;
}

interface CrashBoundaryState {
  readonly hasCrashed: boolean;
}

/** Replaces the app with a way back in when rendering throws. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.launch.logCrash(error);
    void this.props.launch.hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <FullScreenFrame>
        <MessagePage
          illustration={
            <IconTile icon="alert-circle-outline" tone="error" size={88} />
          }
          title="Something went wrong"
          message="Your saved photos and reports are still on this phone."
        >
          <ActionButton
            label="Try again"
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </MessagePage>
      </FullScreenFrame>
    );
  }
}
