export interface LifecycleService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): () => void;
}
