/** Proves that the paths are in the expected form, so that finding nothing from `dev/` means something. */
const REQUIRED_SOURCE_PATHS = ['/index.tsx', '/src/services/native/nativeBilling.ts'];
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|e2e|server)\/|^\/(src|contract)\/.*(\/testing\/|\.test\.tsx?$)|^\/src\/testing\//;

/** `sourcePaths` are a source map's `sources`, which start with `/` at the repository root. */
export function findBundleProblems(sourcePaths: string[]): string[] {
  return [
    ...REQUIRED_SOURCE_PATHS.filter((path) => !sourcePaths.includes(path)).map(
      (path) => `the bundle lacks ${path}`,
    ),
    ...sourcePaths
      .filter((path) => FORBIDDEN_SOURCE_PATTERN.test(path))
      .map((path) => `the bundle holds ${path}`),
  ];
}
