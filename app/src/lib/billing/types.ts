import type {SubscriptionState} from '@physio/contract';

/** Sells the specialist's subscription. A call that fails rejects with a message to show. */
export interface Billing {
  getStatus: () => Promise<SubscriptionState>;
  purchase: () => Promise<SubscriptionState>;
  /** Takes up a purchase made earlier, or on another device. It never buys. */
  restore: () => Promise<SubscriptionState>;
}

/** The server holds the state; billing only brings it receipts. */
export interface SubscriptionServer {
  readState: () => Promise<SubscriptionState>;
  sendReceipt: (receipt: string) => Promise<SubscriptionState>;
}
