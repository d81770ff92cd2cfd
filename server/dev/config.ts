import { readConfig, type Config } from '../src/core/config';
import { getDevelopmentDatabaseUrl } from './databases';

/** Returns a config with development values for the required settings, overridden by `settings`. */
export function readDevelopmentConfig(settings: NodeJS.ProcessEnv): Config {
  return readConfig({
    // Required by the schema, but the development mailers open no connection.
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'dev@atobanashi.example',
    JWT_SECRET: 'development-secret-never-used-in-production',
    TRUST_PROXY: 'none',
    LOG_LEVEL: 'warn',
    ...settings,
    DATABASE_URL: settings.DATABASE_URL || getDevelopmentDatabaseUrl(),
  });
}
