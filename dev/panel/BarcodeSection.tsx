import {useEffect, useState} from 'react';
import {formatBarcode} from '@domain/barcode';
import type {Order} from '@domain/order';
import {indexById} from '@domain/sync/protocol';
import type {KeyValueStorage} from '@/shared/services/storage';
import {createRecordStorage} from '@/shared/sync/recordStorage';
import {parseStoredState} from '@/shared/sync/storedState';
import {simulatorStore} from '../simulator/simulatorStore';

const UNKNOWN_BARCODE = '4006381333931';

/** Reads the orders with barcodes that are on a live route from the app's caches. */
async function loadOpenOrders(storage: KeyValueStorage): Promise<Order[]> {
  const keyPrefixes = new Set(
    (await storage.getAllKeys()).flatMap(key => /^.*\/sync\//.exec(key)?.[0] ?? []),
  );
  const caches = await Promise.all(
    [...keyPrefixes].map(prefix => createRecordStorage(storage, prefix).readAll()),
  );
  const orders = caches.flatMap(records => [
    ...parseStoredState(records).state.serverEntities.orders.values(),
  ]);
  return [...indexById(orders).values()].filter(
    ({status, barcodes}) => barcodes.length > 0 && (status === 'planned' || status === 'in_transit'),
  );
}

function showBarcode(barcode: string): void {
  simulatorStore.setState({barcodesInView: [barcode]});
}

export function BarcodeSection({storage}: {storage: KeyValueStorage}) {
  const [orders, setOrders] = useState<Order[]>([]);
  const [text, setText] = useState(UNKNOWN_BARCODE);
  useEffect(() => void loadOpenOrders(storage).then(setOrders), [storage]);

  return (
    <section>
      <h2>Barcodes</h2>
      <select aria-label="Label of an order" value="" onChange={event => showBarcode(event.target.value)}>
        <option value="">Scan the label of an order…</option>
        {orders.map(order => (
          <optgroup key={order.id} label={order.customer}>
            {order.barcodes.map(barcode => (
              <option key={barcode} value={barcode}>
                {formatBarcode(barcode)}
              </option>
            ))}
          </optgroup>
        ))}
      </select>
      <input aria-label="Any code" value={text} onChange={event => setText(event.target.value)} />
      <button onClick={() => showBarcode(text)}>Scan this code</button>
    </section>
  );
}
