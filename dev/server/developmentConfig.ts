import { randomBytes } from 'node:crypto';
import { networkInterfaces, userInfo } from 'node:os';

import { z } from 'zod';

import { type Environment, readServerConfig, type ServerConfig } from '../../server/src/config.ts';

export interface DevelopmentConfig {
  server: ServerConfig;
  metroPort: number;
  previewPort: number;
  /** The address at which a phone on the same network reaches this machine. */
  networkAddress: string;
}

const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vmnet|vbox|vEthernet|utun|tun|tailscale)/;

function findNetworkAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, entries]) => entries ?? []);
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost'
  );
}

function readPort(environment: Environment, name: string, defaultPort: number): number {
  const result = z.coerce
    .number()
    .int()
    .min(1)
    .max(65_535)
    .safeParse(environment[name] || defaultPort);
  if (!result.success)
    throw new Error(`${name} must be a port from 1 to 65535, not "${environment[name]}"`);
  return result.data;
}

export function readDevelopmentConfig(environment: Environment): DevelopmentConfig {
  return {
    server: readServerConfig({
      ...environment,
      DATABASE_URL:
        environment.DATABASE_URL ||
        `postgres://${encodeURIComponent(userInfo().username)}@localhost/ambavi`,
      HOST: environment.HOST || '0.0.0.0',
      // The app renews a token that a restart has invalidated.
      TOKEN_SECRET: environment.TOKEN_SECRET || randomBytes(32).toString('hex'),
      LOG_LEVEL: environment.LOG_LEVEL || 'warn',
    }),
    metroPort: readPort(environment, 'METRO_PORT', 8081),
    previewPort: readPort(environment, 'PREVIEW_PORT', 8082),
    networkAddress: environment.REACT_NATIVE_PACKAGER_HOSTNAME || findNetworkAddress(),
  };
}
