import {
  Component,
  type ComponentType,
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { RequestError, toRequestError } from '../../api/RequestError';

const PlaceholderContext = createContext<ReactNode>(null);

/**
 * Wraps a module of components, which downloads when one first renders inside a `LoadBoundary`. It
 * avoids `lazy`, which caches a failed download and shows its fallback for at least 300 ms.
 */
export function createLazyChunk<Module>(importModule: () => Promise<Module>) {
  let loadedModule: Module | undefined;

  async function loadModule(): Promise<Module | RequestError> {
    try {
      return (loadedModule ??= await importModule());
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
  renderFailure: (error: RequestError, retryLoad: () => void) => ReactNode;
  children: ReactNode;
};

/** Shows `placeholder` while code downloads, and a failure view if that or rendering fails. */
export class LoadBoundary extends Component<LoadBoundaryProps, { error?: RequestError }> {
  override state: { error?: RequestError } = {};

  static getDerivedStateFromError(error: unknown) {
    return { error: toRequestError(error) };
  }

  override render() {
    const { placeholder, renderFailure, children } = this.props;
    if (this.state.error)
      return renderFailure(this.state.error, () => this.setState({ error: undefined }));
    return <PlaceholderContext value={placeholder}>{children}</PlaceholderContext>;
  }
}
