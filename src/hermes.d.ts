// Globals that Hermes implements and React Native's types omit.
declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}
