export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  /** Resolves with null if nothing is stored. A rejection does not mean that the store is empty. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}
