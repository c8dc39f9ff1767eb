import { Component, type ReactNode } from "react";

import { PaletteProvider } from "../../contexts/PaletteContext";
import { ErrorScreen } from "./ErrorScreen";

type ErrorBoundaryState = { hasError: boolean };

// React supports error boundaries only as classes.
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <PaletteProvider kind="surface">
        <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
      </PaletteProvider>
    );
  }
}
