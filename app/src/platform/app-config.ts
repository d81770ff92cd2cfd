export interface AppConfig {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  /** The absolute URL of a MapLibre style. */
  mapStyleUrl: string;
}

/** The environment variables that `app.config.ts` copies into `extra` at build time. */
export interface BuildSettings {
  serverUrl?: string;
  /** The server's port on the host that served the bundle. Only `npm run dev` sets it. */
  serverPort?: string;
  /** An absolute URL, or a path on the server. */
  mapStyleUrl?: string;
}
