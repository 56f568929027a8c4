import { Component, type ReactNode } from 'react';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

/** Remounts its children on request, which resets navigation to the Library. */
export default class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="error"
          tone="error"
          title="Something went wrong"
          message="This screen could not be shown. Your files and saved notes are safe."
        >
          <Button
            label="Back to Library"
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
