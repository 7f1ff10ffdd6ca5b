import { NavigationRouteContext } from '@react-navigation/native';
import {
  Component,
  type ComponentType,
  type ContextType,
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { discardResponses } from '../../api/discardResponses';
import { reportCrash } from '../../api/reportCrash';
import { RequestError, toRequestError } from '../../api/RequestError';
import { loadDeferredCatalog } from '../../state/language';

const PlaceholderContext = createContext<ReactNode>(null);

/**
 * Wraps a module of components, which downloads when one first renders inside a `LoadBoundary`. It
 * avoids `lazy`, which caches a failed download and shows its fallback for at least 300 ms.
 */
export function createLazyChunk<Module>(importModule: () => Promise<Module>) {
  let loadedModule: Module | undefined;

  async function loadModule(): Promise<Module | RequestError> {
    try {
      // The catalog is first, so that it does not queue behind the module's many small chunks.
      if (!loadedModule)
        [, loadedModule] = await Promise.all([loadDeferredCatalog(), importModule()]);
      return loadedModule;
    } catch (cause) {
      return new RequestError('network_error', { cause });
    }
  }

  function getComponent<Name extends keyof Module>(name: Name): Module[Name] {
    function LazyComponent(props: object) {
      const placeholder = useContext(PlaceholderContext);
      const [result, setResult] = useState<Module | RequestError | undefined>(loadedModule);
      useEffect(() => {
        void loadModule().then(setResult);
      }, []);
      if (result instanceof RequestError) throw result;
      if (!result) return placeholder;
      const LoadedComponent = result[name] as ComponentType;
      return <LoadedComponent {...props} />;
    }
    return LazyComponent as Module[Name];
  }
  return { loadModule, getComponent };
}

/** Returns the default export of a chunk of its own. */
export function createLazyComponent<Export>(importModule: () => Promise<{ default: Export }>) {
  return createLazyChunk(importModule).getComponent('default');
}

type LoadBoundaryProps = {
  placeholder?: ReactNode;
  /** For content whose failures come from the device, such as a map without WebGL. */
  shouldKeepResponses?: boolean;
  renderFailure: (error: RequestError, retryLoad: () => void) => ReactNode;
  children: ReactNode;
};

/** Discarding can remount a boundary, so doing it after every failure could loop. */
let hasDiscardedResponses = false;

/**
 * Shows `placeholder` while code downloads, and a failure view if that or rendering fails. A query
 * whose cached response breaks the render never refetches, so the launch's first render failure and
 * every retry of one discard the cached responses.
 */
export class LoadBoundary extends Component<LoadBoundaryProps, { error?: RequestError }> {
  static override contextType = NavigationRouteContext;
  override state: { error?: RequestError } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error: toRequestError(error) };
  }

  override componentDidCatch(error: unknown) {
    const route = this.context as ContextType<typeof NavigationRouteContext>;
    if (!this.props.shouldKeepResponses) void reportCrash(error, route?.name);
    if (hasDiscardedResponses || !this.shouldDiscardResponses()) return;
    hasDiscardedResponses = true;
    void discardResponses();
  }

  /** A failed download means that the device is offline, where the responses are needed. */
  private shouldDiscardResponses(): boolean {
    return !this.props.shouldKeepResponses && this.state.error?.code !== 'network_error';
  }

  private async retryLoad(): Promise<void> {
    if (this.shouldDiscardResponses()) await discardResponses();
    this.setState({ error: undefined });
  }

  override render() {
    const { placeholder, renderFailure, children } = this.props;
    if (this.state.error) return renderFailure(this.state.error, () => void this.retryLoad());
    return <PlaceholderContext value={placeholder}>{children}</PlaceholderContext>;
  }
}
