export interface Charge {
  priceMinor: number;
  currency: string;
}

/** The app's side of the gateway that the server names in PAYMENT_GATEWAY. */
export interface CardVendor {
  /** Shows the vendor's own card sheet. Null if the patient closes it. */
  requestToken: (charge: Charge) => Promise<string | null>;
}

let vendor: CardVendor | null = null;

/** An operator's build calls this once at start, with its vendor's SDK. */
export function setCardVendor(operatorVendor: CardVendor | null): void {
  vendor = operatorVendor;
}

export function cardVendor(): CardVendor | null {
  return vendor;
}
