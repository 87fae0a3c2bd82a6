/** The stores' own billing, for the one product: a one-time unlock. */

export interface Product {
  id: string;
  /** As the store words it, such as "¥1,500". */
  price: string;
}

export interface Purchase {
  store: 'apple' | 'google';
  productId: string;
  /** What the server verifies: Apple's signed transaction, or Google's purchase token. */
  proof: string;
}

export type BuyOutcome =
  { status: 'purchased'; purchase: Purchase } | { status: 'cancelled' | 'pending' | 'failed' };

/** Each call rejects when the store cannot be reached. Null is the store's definite "not owned". */
export interface Purchases {
  getProduct(): Promise<Product>;
  buy(): Promise<BuyOutcome>;
  /** May ask for the store's password, so it is called only on a tap. */
  restore(): Promise<Purchase | null>;
  entitlement(): Promise<Purchase | null>;
  /** Fires when ownership changes outside `buy`: a pending purchase goes through, or a refund. */
  onChange(listener: () => void): () => void;
}
