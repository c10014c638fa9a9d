export interface Emitter<Events> {
  /** Returns the function that unsubscribes `listener`. */
  subscribe<Name extends keyof Events>(
    name: Name,
    listener: (payload: Events[Name]) => void,
  ): () => void;
  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): void;
}

/** `Events` maps each event name to the type of its payload. */
export function createEmitter<Events>(): Emitter<Events> {
  const listenersByName: { [Name in keyof Events]?: Set<(payload: Events[Name]) => void> } = {};

  return {
    subscribe(name, listener) {
      const listeners = (listenersByName[name] ??= new Set());
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (name, payload) => listenersByName[name]?.forEach(listener => listener(payload)),
  };
}
