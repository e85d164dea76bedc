import { readServerConfig, readStoreConfig } from '../config.ts';
import { startServer } from '../http/startServer.ts';
import { createStoreVerifier } from '../receipts/storeVerifier.ts';
import { runCommand } from './runCommand.ts';

await runCommand(async () => {
  const config = readServerConfig(process.env);
  const verifier = createStoreVerifier(readStoreConfig(process.env));
  // The listeners stay registered: a supervisor and npm may each deliver the same signal.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const server = await startServer({ config, verifier });
  await stopSignal;
  await server.stop();
});
