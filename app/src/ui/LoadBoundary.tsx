import {
  Component,
  type ComponentType,
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { RequestError, toRequestError } from '../api/RequestError';

const PlaceholderContext = createContext<ReactNode>(null);

type Module<Props> = { default: ComponentType<Props> };

/**
 * Returns a component whose code downloads on its first render, inside a `LoadBoundary`. It avoids
 * `lazy`, which caches a failed download and shows its fallback for at least 300 ms.
 */
export function createLazyComponent<Props extends object>(
  loadModule: () => Promise<Module<Props>>,
): ComponentType<Props> {
  let loadedModule: Module<Props> | undefined;

  async function downloadModule(): Promise<Module<Props> | RequestError> {
    try {
      return (loadedModule ??= await loadModule());
    } catch (cause) {
      return new RequestError('network_error', { cause });
    }
  }
  return function LazyComponent(props) {
    const placeholder = useContext(PlaceholderContext);
    const [result, setResult] = useState<Module<Props> | RequestError | undefined>(loadedModule);
    useEffect(() => {
      void downloadModule().then(setResult);
    }, []);
    if (result instanceof RequestError) throw result;
    return result ? <result.default {...props} /> : placeholder;
  };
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

  override render() {
    const { placeholder, renderFailure, children } = this.props;
    if (this.state.error)
      return renderFailure(this.state.error, () => this.setState({ error: undefined }));
    return <PlaceholderContext value={placeholder}>{children}</PlaceholderContext>;
  }
}
