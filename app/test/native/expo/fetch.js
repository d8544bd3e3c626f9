import { connectionSignal } from '../../network.js';
import { nodeFetch } from '../../nodeFetch.js';

export function fetch(url, { signal, ...options } = {}) {
  const signals = [connectionSignal(), signal].filter(Boolean);
  return nodeFetch(String(url), { ...options, signal: AbortSignal.any(signals) });
}
