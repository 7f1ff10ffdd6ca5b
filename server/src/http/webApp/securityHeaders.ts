import { hash } from 'node:crypto';
import type { FastifyHelmetOptions } from '@fastify/helmet';
import type { Config } from '../../config.ts';

const SELF = "'self'";
const NONE = "'none'";

export function buildHelmetOptions(config: Config, inlineScript: string): FastifyHelmetOptions {
  const mapOrigins = [new URL(config.mapStyleUrl).origin, ...config.mapTileOrigins];
  // Older Safari does not count a WebSocket to the page's own host as 'self'.
  const socketOrigin = config.publicUrl.replace(/^http/, 'ws');
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: [SELF, `'sha256-${hash('sha256', inlineScript, 'base64')}'`],
        // react-native-web inserts its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'data:', 'blob:', ...mapOrigins],
        connectSrc: [SELF, socketOrigin, ...mapOrigins],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [NONE],
        // Telegram's web client shows the Mini App in a frame.
        frameAncestors: [SELF, 'https://web.telegram.org', 'https://*.telegram.org'],
      },
    },
    xFrameOptions: false,
    // A map provider may restrict its key by the referring origin.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  };
}
