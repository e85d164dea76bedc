interface Progress {
  /** For example `Images`, `Audio` or `Map of tbilisi`. */
  label: string;
  completedCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;
