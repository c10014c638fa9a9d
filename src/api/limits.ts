/** The limits that the server enforces. A test compares them with its OpenAPI file. */
export const limits = {
  nameLength: 120,
  bodyLength: 50_000,
  noteLength: 1_000,
  folderDepth: 3,
  playlistItemCount: 200,
  playlistSectionCount: 200,
  minPasswordLength: 8,
  maxPasswordLength: 128,
  minBpm: 30,
  maxBpm: 300,
  minTextSize: 12,
  maxTextSize: 40,
} as const;
