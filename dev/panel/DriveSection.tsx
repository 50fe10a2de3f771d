import {useStore} from 'zustand';
import {lastUtteranceStore} from '../services/speechSynthesis';
import {driveStore} from '../simulator/drive/driveStore';
import {simulatorStore} from '../simulator/simulatorStore';

const SPEED_FACTORS = [1, 2, 5, 10, 20];

export function DriveSection() {
  const {speedFactor, isPaused, isOffRoute} = useStore(simulatorStore);
  const isNavigating = useStore(driveStore, state => state.isNavigating);
  const lastUtterance = useStore(lastUtteranceStore);

  return (
    <section>
      <h2>Drive</h2>
      {SPEED_FACTORS.map(factor => (
        <button
          key={factor}
          aria-pressed={factor === speedFactor}
          onClick={() => simulatorStore.setState({speedFactor: factor})}>
          {factor}×
        </button>
      ))}
      <button aria-pressed={isPaused} onClick={() => simulatorStore.setState({isPaused: !isPaused})}>
        Stop the vehicle
      </button>
      <button
        aria-pressed={isOffRoute}
        disabled={!isNavigating}
        onClick={() => simulatorStore.setState({isOffRoute: !isOffRoute})}>
        Leave the route
      </button>
      <p>{isNavigating ? `Voice: ${lastUtterance ?? '…'}` : 'The vehicle starts when navigation does.'}</p>
    </section>
  );
}
