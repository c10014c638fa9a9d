import type { components } from './generated/schema';

/** The request and response bodies of the server's OpenAPI file, by name. */
export type Schemas = components['schemas'];

export type Band = Schemas['Band'];
export type Folder = Schemas['Folder'];
export type Note = Schemas['Note'];
export type Playlist = Schemas['Playlist'];
export type PlaylistItem = Schemas['PlaylistItem'];
export type PlaylistSection = Schemas['PlaylistSection'];
export type Role = Band['role'];
export type Song = Schemas['Song'];
export type User = Schemas['User'];
