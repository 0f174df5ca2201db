export interface PushMessage {
  notificationId: string;
  title: string;
  body: string;
  /** The screen that it is about, as a deep link's path. */
  link: string;
  /** True if the user tapped it, and false if it arrived while the app was open. */
  wasOpened: boolean;
}

export interface Push {
  /** This phone's token, or null if the user doesn't allow notifications. */
  register(): Promise<string | null>;
  /** Gives a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
