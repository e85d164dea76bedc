interface Progress {
  /** For example `Images`, `Audio` or `Tiles of tbilisi`. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;
