import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import type { PropsWithChildren } from 'react';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { ThemeProvider } from '@/components/ui/theme-provider';

/** Replaces `children` after a render error. "Try again" mounts them again from stored state. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <ThemeProvider>
        <Screen background="surface">
          <ScreenScrollView>
            <ErrorState
              title="Takewell hit a snag"
              message="Your cart and your orders are safe."
              onRetry={() => this.setState({ hasError: false })}
            />
          </ScreenScrollView>
        </Screen>
      </ThemeProvider>
    );
  }
}
