export interface Push {
  token: string;
  text: string;
}

export interface PushFailure {
  /** `unregistered`: the token is invalid. `retryable`: a later attempt may work. `rejected`: none will. */
  status: 'unregistered' | 'retryable' | 'rejected';
  /** For the log. It never holds a token. */
  errorCode: string;
}

export type PushTicket = { status: 'accepted'; ticketId: string } | PushFailure;
export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface Pusher {
  /** Returns a ticket for each token. A failed request gives `retryable` tickets and does not reject. */
  sendPushes(pushes: Push[]): Promise<Map<string, PushTicket>>;
  /** Returns the receipts that are ready, by ticket id. */
  fetchReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}
