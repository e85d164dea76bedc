export function findDescendants(filePaths: Iterable<string>, directoryPath: string): string[] {
  return [...filePaths].filter((path) => path.startsWith(`${directoryPath}/`));
}

/** Returns the names in `directoryPath`, for a file system that is a flat list of file paths. */
export function listChildren(filePaths: Iterable<string>, directoryPath: string): string[] {
  const childNames = findDescendants(filePaths, directoryPath).flatMap((path) =>
    path.slice(directoryPath.length + 1).split('/', 1),
  );
  return [...new Set(childNames)];
}
