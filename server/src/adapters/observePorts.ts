import type { ComponentName } from '@padel/core/domain/status.ts';
import type { Ports } from '../context.ts';
import { ProviderError } from './providerHttp.ts';

const COMPONENT_BY_PORT: Record<keyof Ports, ComponentName> = {
  paymentProvider: 'bank',
  smsCodeSender: 'smsCodes',
  telegramCodeSender: 'telegramCodes',
  pushNotifier: 'push',
  telegramNotifier: 'telegramBot',
  mailer: 'mail',
  photoStore: 'photos',
};

export type PortCall = Readonly<{
  component: ComponentName;
  methodName: string;
  durationMs: number;
  /** Absent if the call succeeded. */
  failureReason?: string;
}>;
type CallObserver = (call: PortCall) => void;

/** The message of any error but a `ProviderError` can quote a secret or personal data. */
function getFailureReason(error: unknown): string {
  if (error instanceof ProviderError) return error.message;
  const code = String((error as NodeJS.ErrnoException | undefined)?.code);
  return /^E[A-Z]{2,15}$/.test(code) ? code : 'Unexpected error';
}

function observePort(port: object, component: ComponentName, observeCall: CallObserver): object {
  return new Proxy(port, {
    get(target, key) {
      const member: unknown = Reflect.get(target, key);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]) => {
        const startMs = performance.now();
        const result: unknown = member.apply(target, parameters);
        function recordOutcome(failureReason?: string) {
          const durationMs = performance.now() - startMs;
          observeCall({ component, methodName: String(key), durationMs, failureReason });
        }
        // A synchronous method does no I/O, so it says nothing about the component.
        if (result instanceof Promise) {
          void Promise.allSettled([
            result.then(
              () => recordOutcome(),
              (error: unknown) => recordOutcome(getFailureReason(error)),
            ),
          ]);
        }
        return result;
      };
    },
  });
}

/** Wraps each configured port. Its caller gets the original promise, which `observeCall` cannot affect. */
export function observePorts(ports: Ports, observeCall: CallObserver) {
  const observedPorts: Record<string, object> = {};
  const enabledComponents = new Set<ComponentName>();
  for (const [portName, component] of Object.entries(COMPONENT_BY_PORT)) {
    const port = ports[portName as keyof Ports];
    if (!port) continue;
    observedPorts[portName] = observePort(port, component, observeCall);
    enabledComponents.add(component);
  }
  return { ...(observedPorts as Ports), enabledComponents };
}
