export interface SandboxHostProps {
  /** Receives each message of the sandbox page, unvalidated. */
  onMessage(message: string): void;
  /** Receives the function that posts a message to the page. */
  onConnect(postMessage: (message: string) => void): void;
  /** Called when the page fails to load or its process ends. */
  onTerminate(): void;
}
