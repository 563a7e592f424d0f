/** The store answered, and the answer is that this is no purchase of the regular plan. */
export class PurchaseRefused extends Error {}

/** The store gave no usable answer, so nothing is known about the purchase. */
export class StoreUnavailable extends Error {}

/**
 * One request to a store. A status in `refusals` is an answer about the purchase. Any other failure, our own keys
 * being rejected included, is not, and must never end a plan.
 */
export async function callStore(url, { timeoutMs, refusals = [], ...request }) {
  let response;
  try {
    response = await fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
    if (response.ok) return await response.json();
    await response.body?.cancel();
  } catch (error) {
    // Only the error's name: its message could quote the address, which holds the purchase token.
    throw new StoreUnavailable(`${new URL(url).host} gave no answer (${error.cause?.code ?? error.name})`);
  }
  const Failure = refusals.includes(response.status) ? PurchaseRefused : StoreUnavailable;
  throw new Failure(`${new URL(url).host} answered ${response.status}`);
}
