export interface PushPayload {
  notificationId: string;
  title: string;
  body: string;
  /** The screen to open, as a deep link's path. */
  link: string;
  /** The user's signed-in phones. */
  deviceTokens: string[];
}

export interface Push {
  send(userId: string, payload: PushPayload): Promise<void>;
}
