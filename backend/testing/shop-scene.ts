import { type Client, ok, type World } from './world';

export const HOME = { label: 'Home', line1: '12 MG Road', pincode: '560001', city: 'Bengaluru' };

type Item = { id: string };

/** Gives an owner an address, and the calls that a checkout makes. */
export async function asBuyer<Owner extends Client>(client: Owner, sku: string) {
  const address = ok(await client.post('/addresses', HOME));
  const request = (qty = 1, fields = {}) => ({ addressId: address.id, lines: [{ sku, qty }], ...fields });
  const order = (qty = 1, fields = {}) => client.post('/orders', request(qty, fields));
  const pay = ({ id }: Item) => client.post('/payments', { purpose: 'order', refId: id });
  const read = async ({ id }: Item) => ok(await client.get(`/orders/${id}`));
  return {
    ...client,
    address,
    request,
    order,
    pay,
    read,
    cancel: ({ id }: Item) => client.post(`/orders/${id}/cancel`),
    async orderPaid(qty = 1) {
      const held = ok(await order(qty));
      ok(await pay(held));
      return read(held);
    },
  };
}

/** A ₹450 food with this many units on the shelf, a served pincode, and one buyer. */
export async function shopScene(world: World, stock = 10) {
  ok(await world.push('/pincodes/Bengaluru', { pincodes: [HOME.pincode] }));
  const product = await world.product({}, { stock });
  const shop = await world.key();
  const newBuyer = async () => asBuyer(await world.owner(), product.sku);
  const buyer = await newBuyer();
  const onlooker = await world.owner();

  return {
    product,
    shop,
    buyer,
    newBuyer,
    mark: ({ id }: Item, status: string, reason?: string) =>
      shop.post(`/orders/${id}/status`, { status, reason }),
    pushStock: async (units: number) =>
      ok(await shop.put('/stock', { items: [{ sku: product.sku, stock: units }] })),
    async sellable(): Promise<number> {
      const { body } = await onlooker.post('/orders/quote', { lines: [{ sku: product.sku, qty: 1 }] });
      return body.lines[0].available;
    },
  };
}
