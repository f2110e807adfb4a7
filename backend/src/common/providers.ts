/** Sends sign-in codes. Reject when the message could not be handed over. */
export interface CodeSender {
  send(phone: string, code: string): Promise<void>;
}

export interface Charge {
  /** Ours, and the same on every repeat of this charge. */
  reference: string;
  userId: string;
  amountPaise: number;
}

export interface ChargeOutcome {
  status: 'success' | 'failed';
  providerOrderId: string;
}

/**
 * Both calls must be safe to repeat, also concurrently: a repeat moves no more money and gives the first
 * outcome. Reject when the outcome is unknown, and the server asks again.
 */
export interface ChargeProvider {
  charge(charge: Charge): Promise<ChargeOutcome>;
  refund(charge: Charge & { providerOrderId: string | null }): Promise<void>;
}

/** Checks an app store's receipt. Answer null for a receipt that is not for this plan; reject when unsure. */
export interface ReceiptVerifier {
  verify(purchase: {
    receipt: string;
    planId: string;
    userId: string;
  }): Promise<{ transactionId: string } | null>;
}

/** What an operator's module exports for live mode. */
export interface Providers {
  codeSender: CodeSender;
  paymentGateway?: ChargeProvider;
  receiptVerifier?: ReceiptVerifier;
}
