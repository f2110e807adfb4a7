// Providers for live mode that hand each call, as a JSON POST, to a service of your own.
// Use it as it is, or copy it and call your SMS, payment and store vendors in place of `post`.
import type { ChargeProvider, CodeSender, ReceiptVerifier } from 'pet-clinic/providers';

const { RELAY_TOKEN, RELAY_CODES_URL, RELAY_PAYMENTS_URL, RELAY_RECEIPTS_URL } = process.env;

if (!RELAY_TOKEN || !RELAY_CODES_URL) throw new Error('Set RELAY_TOKEN and RELAY_CODES_URL.');

async function post(url: string, body: object): Promise<Response> {
  const reply = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${RELAY_TOKEN}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'error',
    signal: AbortSignal.timeout(10_000),
  });
  if (!reply.ok) throw new Error(`The relay answered ${reply.status}.`);
  return reply;
}

const ask = async (url: string, body: object): Promise<Record<string, unknown>> =>
  (await (await post(url, body)).json()) as Record<string, unknown>;

function gatewayAt(url: string): ChargeProvider {
  return {
    async charge(charge) {
      const { status, providerOrderId } = await ask(url, { action: 'charge', ...charge });
      if ((status === 'success' || status === 'failed') && typeof providerOrderId === 'string') {
        return { status, providerOrderId };
      }
      // Rejecting leaves the payment open, and the server asks again with the same reference.
      throw new Error('The relay has not decided this charge.');
    },
    async refund(charge) {
      const { status } = await ask(url, { action: 'refund', ...charge });
      if (status !== 'refunded') throw new Error('The relay has not made this refund.');
    },
  };
}

function verifierAt(url: string): ReceiptVerifier {
  return {
    async verify(purchase) {
      const { transactionId } = await ask(url, purchase);
      if (transactionId === null) return null;
      if (transactionId && typeof transactionId === 'string') return { transactionId };
      throw new Error('The relay has not decided this receipt.');
    },
  };
}

export const codeSender: CodeSender = {
  async send(phone, code) {
    await post(RELAY_CODES_URL, { phone, code });
  },
};
export const paymentGateway = RELAY_PAYMENTS_URL ? gatewayAt(RELAY_PAYMENTS_URL) : undefined;
export const receiptVerifier = RELAY_RECEIPTS_URL ? verifierAt(RELAY_RECEIPTS_URL) : undefined;
