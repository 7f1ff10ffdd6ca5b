import { Component, type ComponentType, lazy, type ReactNode, Suspense } from 'react';
import { RequestError, toRequestError } from '../api/RequestError';

/** `lazy` caches a rejection. Each of these replaces one failed component, so that a retry downloads again. */
const pendingResets = new Set<() => void>();

/** Returns a component whose code downloads on its first render, inside a `LoadBoundary`. */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  const createAttempt = (): ComponentType<Props> =>
    lazy(() =>
      Promise.resolve(loadModule()).catch((cause: unknown) => {
        pendingResets.add(() => (Attempt = createAttempt()));
        throw new RequestError('network_error', { cause });
      }),
    );
  let Attempt = createAttempt();
  return (props) => <Attempt {...props} />;
}

type LoadBoundaryProps = {
  placeholder: ReactNode;
  renderFailure: (error: RequestError, retry: () => void) => ReactNode;
  children: ReactNode;
};

/** Shows `placeholder` while code downloads, and a failure view if that or rendering fails. */
export class LoadBoundary extends Component<LoadBoundaryProps, { error?: RequestError }> {
  override state: { error?: RequestError } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error: toRequestError(error) };
  }

  override componentDidCatch() {
    for (const resetComponent of pendingResets) resetComponent();
    pendingResets.clear();
  }

  override render() {
    const { placeholder, renderFailure, children } = this.props;
    if (this.state.error)
      return renderFailure(this.state.error, () => this.setState({ error: undefined }));
    return <Suspense fallback={placeholder}>{children}</Suspense>;
  }
}
