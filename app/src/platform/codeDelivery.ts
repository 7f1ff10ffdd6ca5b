/** A phone app contains all of its code, so only the web app downloads, caches and replaces it. */
export function manageCodeDelivery(): void {}
