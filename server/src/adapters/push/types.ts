export interface PushPayload {
  title: string;
  body: string;
  noticeId: string;
}

export interface PushGateway {
  register(token: string): Promise<void>;
  /** Resolves to whether the push was delivered. Only a delivered push counts toward the daily limit. */
  send(userId: string, payload: PushPayload): Promise<boolean>;
}
