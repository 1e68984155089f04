export type Plan = 'monthly' | 'yearly';

export interface Product {
  id: string;
  plan: Plan;
  /** In hundredths of the store's currency, which need not be the ledger's. */
  priceMinor: number;
  currency: string;
}

/** What the store says at this moment. `premium` is false once a subscription has expired. */
export interface Entitlement {
  premium: boolean;
  productId?: string;
  expiresAt?: number;
}

export class BillingError extends Error {
  constructor(readonly code: 'cancelled' | 'offline' | 'unavailable') {
    super(code);
    this.name = 'BillingError';
  }
}

/** An app store's subscriptions. A call that cannot reach the store rejects: it never guesses. */
export interface Billing {
  /** Purchases cost nothing, and the Paywall says so. */
  readonly test: boolean;
  products(): Promise<Product[]>;
  buy(id: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
}

const refuse = (): Promise<never> => Promise.reject(new BillingError('unavailable'));

/** For a store build, which must never hand out a test purchase. */
export const noBilling: Billing = {
  test: false,
  products: refuse,
  buy: refuse,
  restore: refuse,
  entitlement: async () => ({ premium: false }),
};
