import {useState} from 'react';
import {useStore} from 'zustand';
import {driveStore} from '../simulator/drive/driveStore';
import {addEventAhead, clearEvents} from '../simulator/simulatedTraffic';

export function TrafficSection({apiUrl}: {apiUrl: string}) {
  const isNavigating = useStore(driveStore, state => state.isNavigating);
  const [message, setMessage] = useState('');
  const showError = (error: unknown) => setMessage(String(error));

  function addEvent(kind: 'jam' | 'closure') {
    addEventAhead(apiUrl, kind).then(
      offsetM =>
        setMessage(`The ${kind} is ${(offsetM / 1000).toFixed(1)} km ahead. The next ETA update finds it.`),
      showError,
    );
  }

  function clearTraffic() {
    clearEvents(apiUrl).then(() => setMessage('Traffic cleared.'), showError);
  }

  return (
    <section>
      <h2>Traffic</h2>
      <button disabled={!isNavigating} onClick={() => addEvent('jam')}>
        Jam ahead
      </button>
      <button disabled={!isNavigating} onClick={() => addEvent('closure')}>
        Close road ahead
      </button>
      <button onClick={clearTraffic}>Clear traffic</button>
      {message && <p role="status">{message}</p>}
    </section>
  );
}
