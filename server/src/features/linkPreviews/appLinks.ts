import { APP_LINK_PATH_PREFIXES } from '@padel/core/appLinks.ts';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';

/** Serves the files by which iOS and Android verify that the phone app may open this site's links. */
export function registerAppLinkFiles(app: FastifyInstance, { config }: Context): void {
  const { iosAppId, androidApp } = config;
  if (iosAppId) {
    const components = APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs: [iosAppId], components }] },
    }));
  }
  if (androidApp) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidApp.packageName,
          sha256_cert_fingerprints: androidApp.certificateFingerprints,
        },
      },
    ]);
  }
}
