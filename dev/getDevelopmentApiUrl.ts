/** The development API runs on the machine that served the bundle, at the port that it was given. */
export function getDevelopmentApiUrl(bundleHostname: string): string {
  const port = process.env.EXPO_PUBLIC_DEVELOPMENT_API_PORT ?? '3000';
  return process.env.EXPO_PUBLIC_API_URL || `http://${bundleHostname}:${port}`;
}
