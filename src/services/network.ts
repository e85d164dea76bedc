/** `unknown` covers a VPN and anything else that may be metered. */
export type ConnectionType = 'none' | 'wifi' | 'cellular' | 'unknown';

export interface NetworkService {
  getConnectionType(): Promise<ConnectionType>;
  subscribe(listener: (connectionType: ConnectionType) => void): () => void;
}
