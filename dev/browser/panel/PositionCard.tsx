import { distanceM, type Place, type Point } from '@askyonder/core';
import { useState } from 'react';
import { pointAway } from '../../map/pointAway';
import type { Landmark } from '../simulator/conditions';
import type { ConditionStore } from '../simulator/conditionStore';
import { useObserved } from '../simulator/observable';
import { PanelSection } from './PanelSection';
import { ConditionSelect } from './ConditionSelect';
import { useDevList } from './useDevList';

const DISTANCES = [
  [0, 'Right there'],
  [100, '100 m away'],
  [2000, '2 km away'],
] as const;
const ACCURACIES_M = [5, 20, 100, 150, 1000];

interface PositionCardProps {
  conditions: ConditionStore;
  mapCenter(): Point | undefined;
}

export function PositionCard({ conditions, mapCenter }: PositionCardProps) {
  const { position, landmark } = useObserved(conditions);
  const [query, setQuery] = useState('');
  const [mapMissing, setMapMissing] = useState(false);
  const places = useDevList<Place>(`places?${new URLSearchParams({ q: query })}`);

  function standAt({ name, lat, lon }: Landmark) {
    conditions.change({ landmark: { name, lat, lon }, position: { lat, lon } });
    setQuery('');
  }

  function standAtMapCenter() {
    const center = mapCenter();
    setMapMissing(!center);
    if (center) standAt({ name: 'A spot on the map', ...center });
  }

  return (
    <PanelSection title="Position">
      <div className="row search">
        <input
          type="search"
          aria-label="Stand at a place"
          placeholder="Stand at a place…"
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
        <button onClick={standAtMapCenter}>Map centre</button>
        {query.trim() && (
          <ul className="results">
            {places?.map(place => (
              <li key={place.id}>
                <button onClick={() => standAt(place)}>
                  {place.name}
                  <small>
                    {[place.category?.replaceAll('_', ' '), place.street]
                      .filter(Boolean)
                      .join(' · ')}
                  </small>
                </button>
              </li>
            ))}
            {!places?.length && (
              <li>
                <small>No place by that name</small>
              </li>
            )}
          </ul>
        )}
      </div>
      {mapMissing && <small role="alert">Sign in first, so that there is a map.</small>}
      <p className="row">
        <strong>{landmark.name}</strong>
        <small className="number">
          {position.lat.toFixed(5)}, {position.lon.toFixed(5)}
        </small>
      </p>
      <div className="buttons distances">
        {DISTANCES.map(([metres, label]) => (
          <button
            key={metres}
            aria-pressed={Math.round(distanceM(position, landmark)) === metres}
            onClick={() => conditions.change({ position: pointAway(landmark, metres) })}
          >
            {label}
          </button>
        ))}
      </div>
      <ConditionSelect
        conditions={conditions}
        name="accuracyM"
        label="Accuracy"
        choices={ACCURACIES_M.map(metres => [metres, `Within ${metres} m`])}
      />
      <ConditionSelect
        conditions={conditions}
        name="signal"
        label="Fix"
        choices={[
          ['fresh', 'Fresh'],
          ['stale', 'Three hours old'],
          ['none', 'None'],
        ]}
      />
    </PanelSection>
  );
}
