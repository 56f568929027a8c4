/** Offers an event to the newest listener first, until one returns true. */
export class ListenerStack<Event = void> {
  private listeners: ((event: Event) => unknown)[] = [];

  /** Returns the unsubscribe function. */
  subscribe(listener: (event: Event) => unknown): () => void {
    this.listeners = [listener, ...this.listeners];
    return () => {
      this.listeners = this.listeners.filter(other => other !== listener);
    };
  }

  /** Returns whether a listener handled `event`. */
  dispatchEvent(event: Event): boolean {
    return this.listeners.some(listener => listener(event));
  }
}
