import { Component, type ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScreenBody } from "@/components/ui/Screen";

export interface ScreenLayoutProps {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactNode;
}

interface BoundaryState {
  hasFailed: boolean;
}

/** The error boundary of one screen. Its fallback offers a retry and back navigation. */
export class ScreenBoundary extends Component<ScreenLayoutProps & { onRetry: () => void }, BoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasFailed: true };
  }

  private readonly retry = (): void => {
    this.props.onRetry();
    this.setState({ hasFailed: false });
  };

  override render(): ReactNode {
    const { navigation, children } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <Screen>
        <ScreenBody>
          <EmptyState
            icon="construct-outline"
            title="Something went wrong"
            message="This screen couldn’t be shown. Your favourites are safe."
          >
            <Button tone="primary" label="Try again" onPress={this.retry} />
            {navigation.canGoBack() && <Button label="Go back" onPress={() => navigation.goBack()} />}
          </EmptyState>
        </ScreenBody>
      </Screen>
    );
  }
}
