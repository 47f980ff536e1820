export interface GatewayOutcome {
  status: 'succeeded' | 'declined';
  /** The gateway's own id for the operation. */
  reference: string;
}

export interface GatewayRequest {
  /** A second call with this key must repeat the first outcome, and no more. */
  idempotencyKey: string;
  amountMinor: number;
  currency: string;
}

/**
 * A call throws only when its outcome is unknown, and is then looked up later.
 * A token that the gateway rejects is `declined`.
 */
export interface PaymentGateway {
  charge(request: GatewayRequest & {token: string}): Promise<GatewayOutcome>;
  refund(
    request: GatewayRequest & {chargeReference: string},
  ): Promise<GatewayOutcome>;
  /** Null if no call with this key has reached the gateway. */
  lookUp(idempotencyKey: string): Promise<GatewayOutcome | null>;
}
