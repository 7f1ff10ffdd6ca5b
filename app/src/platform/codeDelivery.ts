type CodeLoaders = Record<'preloadCatalog' | 'loadPlayerScreens', () => Promise<unknown>>;

/** A phone app contains all of its code, so only the web app downloads, caches and replaces it. */
export function manageCodeDelivery(_loaders: CodeLoaders): void {}
