/** Without the `--` separator, npm keeps `--dry-run` for itself and still runs the script. */
export function isDryRunRequested(flags: { 'dry-run'?: boolean }): boolean {
  return flags['dry-run'] === true || process.env.npm_config_dry_run === 'true';
}
