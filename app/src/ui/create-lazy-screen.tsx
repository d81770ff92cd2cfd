import { reaction } from 'mobx';
import { Component, lazy, Suspense, useEffect, type ComponentType, type ReactNode } from 'react';
import { useApp } from '../core/context';
import { Skeleton } from './list/Skeleton';
import { LoadError } from './LoadError';
import { Screen } from './Screen';

interface LazyScreenState {
  error: Error | null;
}

function LoadErrorScreen({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const { connectivity } = useApp();
  useEffect(
    () =>
      reaction(
        () => connectivity.isOnline,
        (isOnline) => isOnline && onRetry(),
      ),
    [connectivity, onRetry],
  );
  return (
    <Screen title="">
      <LoadError error={error} onRetry={onRetry} />
    </Screen>
  );
}

/**
 * Returns a screen whose code loads on first use, with a skeleton meanwhile and a retry on failure.
 * After `preloadCode`, it opens without the skeleton, and also offline.
 */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> & { preloadCode(): void } {
  const createLoader = (): ComponentType<Props> =>
    lazy(async () => ({ default: await loadScreen() }));
  let Loader = createLoader();

  // Only a class can be an error boundary.
  return class LazyScreen extends Component<Props, LazyScreenState> {
    override state: LazyScreenState = { error: null };
    // Held by the instance, because a change of component would remount an open screen.
    private Content = Loader;

    static preloadCode(): void {
      // After a failure, opening the screen tries again.
      loadScreen().then(
        (LoadedScreen) => (Loader = LoadedScreen),
        () => undefined,
      );
    }

    static getDerivedStateFromError(error: Error): LazyScreenState {
      return { error };
    }

    override componentDidCatch(): void {
      // `lazy` caches a rejection, so the next attempt needs a new component.
      Loader = createLoader();
      this.Content = Loader;
    }

    override render(): ReactNode {
      const { error } = this.state;
      if (error)
        return <LoadErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
      return (
        <Suspense
          fallback={
            <Screen title="">
              <Skeleton />
            </Screen>
          }
        >
          <this.Content {...this.props} />
        </Suspense>
      );
    }
  };
}
