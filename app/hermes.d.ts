// The built-ins after ES2022 that Hermes has and the app uses.
interface ReverseSearch<T> {
  findLast<S extends T>(predicate: (value: T, index: number) => value is S): S | undefined;
  findLast(predicate: (value: T, index: number) => unknown): T | undefined;
  findLastIndex(predicate: (value: T, index: number) => unknown): number;
}

interface Array<T> extends ReverseSearch<T> {}
interface ReadonlyArray<T> extends ReverseSearch<T> {}
